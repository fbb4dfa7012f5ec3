import { METRIC_NAMES } from '../../analysis/types';
import { AREAS, METRIC_AREAS } from '../../coaching/areas';
import { getDrill, getDrillsForArea } from '../../coaching/drills';
import { getTips } from '../../coaching/tips';

describe('coaching content', () => {
  it.each(AREAS)('has at least 4 drills for %s', area => {
    expect(getDrillsForArea(area).length).toBeGreaterThanOrEqual(4);
  });

  it.each(AREAS)('has at least 6 tips for %s', area => {
    const tips = METRIC_NAMES.filter(
      name => METRIC_AREAS[name] === area,
    ).flatMap(getTips);

    expect(tips.length).toBeGreaterThanOrEqual(6);
  });

  it('repeats no tip, drill title or step', () => {
    const texts = [
      ...METRIC_NAMES.flatMap(getTips),
      ...AREAS.flatMap(getDrillsForArea).flatMap(drill => [
        drill.title,
        ...drill.steps,
      ]),
    ];

    expect(new Set(texts).size).toBe(texts.length);
  });

  it('rejects an unknown drill id', () => {
    expect(() => getDrill('toString')).toThrow('No drill has the id');
  });
});
