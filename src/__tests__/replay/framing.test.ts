import fc from 'fast-check';
import { computeDistance } from '../../analysis/geometry';
import { cropToSquareView, frameFootage } from '../../replay/framing';
import { transformPoint } from '../../replay/transform';
import {
  getZoomTransform,
  NO_ZOOM,
  panZoom,
  scaleZoom,
} from '../../replay/zoom';
import { createSampleFootage, SAMPLE_ROUND } from '../support/replayFixtures';

describe('frameFootage', () => {
  it('keeps every wrist position inside a view of any shape', () => {
    const footage = createSampleFootage();
    const side = fc.integer({ min: 100, max: 900 });

    fc.assert(
      fc.property(side, side, (width, height) => {
        const transform = frameFootage(footage, { width, height });
        return SAMPLE_ROUND.motions.flat().every(({ wrist }) => {
          const { x, y } = transformPoint(transform, wrist);
          return x > 0 && x < width && y > 0 && y < height;
        });
      }),
      { seed: 1 },
    );
  });

  it('makes the arm at least a third as long as the view is wide', () => {
    const footage = createSampleFootage();

    const { scaleX } = frameFootage(footage, { width: 360, height: 420 });

    expect(footage.armLength * scaleX).toBeGreaterThan(120);
  });
});

describe('cropToSquareView', () => {
  it('keeps the framing of a square view', () => {
    const footage = createSampleFootage();
    const size = { width: 360, height: 360 };

    const [before, after] = [footage, cropToSquareView(footage)].map(variant =>
      transformPoint(frameFootage(variant, size), footage.shoulder),
    );

    expect(computeDistance(before, after)).toBeLessThan(1.5);
  });
});

describe('zoom', () => {
  it('keeps the focal point still', () => {
    const zoom = scaleZoom(NO_ZOOM, 3, { x: 0.25, y: 0.5 });

    const transform = getZoomTransform(zoom, { width: 400, height: 200 });

    expect(transformPoint(transform, { x: 100, y: 100 })).toEqual({
      x: 100,
      y: 100,
    });
  });

  it('stops at five times', () => {
    expect(scaleZoom(NO_ZOOM, 20, { x: 0, y: 0 }).scale).toBe(5);
  });

  it('returns to the whole view when pinched out', () => {
    const zoom = scaleZoom(NO_ZOOM, 3, { x: 0.9, y: 0.9 });

    expect(scaleZoom(zoom, 0.1, { x: 0.1, y: 0.1 })).toEqual(NO_ZOOM);
  });

  it('stops panning at the picture’s edges', () => {
    expect(panZoom({ scale: 2, x: -0.5, y: -0.5 }, { x: 3, y: -3 })).toEqual({
      scale: 2,
      x: 0,
      y: -1,
    });
  });
});
