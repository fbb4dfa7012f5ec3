import { DataType, type OnnxGraph } from './OnnxGraph';

// prettier-ignore
const YCBCR_TO_RGB = [
  1, 0, 1.402, 0,
  1, -0.344136, -0.714136, 0,
  1, 1.772, 0, 0,
];
const YCBCR_BIAS = [-179.456, 135.459, -226.816];

// prettier-ignore
const RGBA_TO_RGB = [
  1, 0, 0, 0,
  0, 1, 0, 0,
  0, 0, 1, 0,
];
const RGBA_BIAS = [0, 0, 0];

/** Slice clamps its bounds, so this stands for either end of an axis. */
const MAX_INDEX = 1_000_000;

/** Flips `pixels` of shape [1, height, width, channels] from left to right when the tensor `mirror` is [1], and not when it is [0]. */
export function addMirroring(
  graph: OnnxGraph,
  pixels: string,
  mirror: string,
): string {
  const index = graph.addCast(mirror, DataType.INT64);
  const selectValue = (forward: number, backward: number): string =>
    graph.addNode('Gather', [graph.addIntegers([forward, backward]), index]);
  const start = selectValue(0, MAX_INDEX);
  const end = selectValue(MAX_INDEX, -MAX_INDEX);
  const step = selectValue(1, -1);
  const widthAxis = graph.addIntegers([2]);
  return graph.addNode('Slice', [pixels, start, end, widthAxis, step]);
}

/**
 * Converts the uint8 tensor `pixels` of shape [1, height, width, channels] to
 * RGB floats of shape [1, inputSize, inputSize, 3]. Three channels are JPEG's
 * YCbCr and four are RGBA. This work is in the graph because a per-pixel loop
 * in Hermes takes about as long as the inference.
 */
export function addPreprocessing(
  graph: OnnxGraph,
  pixels: string,
  inputSize: number,
): string {
  const channelCount = graph.addNode('Shape', [pixels], { start: 3 });
  const missingCount = graph.addNode('Sub', [
    graph.addIntegers([4]),
    channelCount,
  ]);
  const pads = graph.addNode(
    'Concat',
    [
      graph.addIntegers([0, 0, 0, 0, 0]),
      missingCount,
      graph.addIntegers([0, 0]),
    ],
    { axis: 0 },
  );
  const planes = graph.addCast(
    graph.addNode('Transpose', [pixels], { perm: [0, 3, 1, 2] }),
    DataType.FLOAT,
  );
  const resized = graph.addNode(
    'Resize',
    [
      graph.addNode('Pad', [planes, pads]),
      '',
      '',
      graph.addIntegers([1, 4, inputSize, inputSize]),
    ],
    { mode: 'linear' },
  );

  const formatIndex = graph.addNode('Squeeze', [missingCount]);
  const matrices = graph.addFloats(
    [...RGBA_TO_RGB, ...YCBCR_TO_RGB],
    [2, 3, 4, 1, 1],
  );
  const biases = graph.addFloats([...RGBA_BIAS, ...YCBCR_BIAS], [2, 3]);
  const rgb = graph.addNode('Conv', [
    resized,
    graph.addNode('Gather', [matrices, formatIndex]),
    graph.addNode('Gather', [biases, formatIndex]),
  ]);
  const clipped = graph.addNode('Clip', [
    rgb,
    graph.addFloats([0], []),
    graph.addFloats([255], []),
  ]);
  const image = graph.addNode('Transpose', [clipped], { perm: [0, 2, 3, 1] });
  // A constant shape lets the runtime optimise the rest of the graph.
  return graph.addNode('Reshape', [
    image,
    graph.addIntegers([1, inputSize, inputSize, 3]),
  ]);
}
