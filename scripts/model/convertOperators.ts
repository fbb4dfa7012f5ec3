import { DataType, type OnnxGraph } from './OnnxGraph';
import type { TfjsModel, TfjsNode, TfjsWeight } from './readTfjsModel';

interface NodeContext {
  graph: OnnxGraph;
  node: TfjsNode;
  /** The ONNX tensors of the node's inputs. */
  inputs: string[];
  /** The constant value of the input at `inputIndex`. */
  getWeight(inputIndex: number): TfjsWeight;
}

/** Returns the ONNX tensor of the node's output, or of each of its outputs. */
type Converter = (context: NodeContext) => string | string[];

function readIntegers({ bytes }: TfjsWeight): number[] {
  return Array.from({ length: bytes.length / 4 }, (_, index) =>
    bytes.readInt32LE(index * 4),
  );
}

/** Floats stay float16 in the file; the runtime folds the Cast when it loads the model. */
function addWeight(graph: OnnxGraph, weight: TfjsWeight): string {
  if (weight.dtype === 'int32') {
    return graph.addIntegers(readIntegers(weight), weight.shape);
  }
  const tensor = graph.addConstant({
    dataType: DataType.FLOAT16,
    dims: weight.shape,
    rawData: weight.bytes,
  });
  return graph.addCast(tensor, DataType.FLOAT);
}

/** Wraps a channels-first operator. The runtime cancels adjacent transposes. */
function applyChannelsFirst(
  graph: OnnxGraph,
  input: string,
  addOperator: (channelsFirstInput: string) => string,
): string {
  const output = addOperator(
    graph.addNode('Transpose', [input], { perm: [0, 3, 1, 2] }),
  );
  return graph.addNode('Transpose', [output], { perm: [0, 2, 3, 1] });
}

function addActivation({ graph, node }: NodeContext, input: string): string {
  const fusedOperators = node.attr.fused_ops?.list?.s?.map(atob) ?? [];
  if (fusedOperators.includes('Relu6')) {
    const limits = [graph.addFloats([0], []), graph.addFloats([6], [])];
    return graph.addNode('Clip', [input, ...limits]);
  }
  return fusedOperators.includes('Relu')
    ? graph.addNode('Relu', [input])
    : input;
}

function convertConvolution(context: NodeContext): string {
  const { graph, node, inputs, getWeight } = context;
  const [input, filter, ...bias] = inputs;
  const isDepthwise = node.op.includes('Depthwise');
  const kernel = graph.addNode('Transpose', [filter], {
    perm: isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1],
  });
  const [height, width, channelCount] = getWeight(1).shape;
  const strides = (node.attr.strides.list?.i ?? []).slice(1, 3).map(Number);
  // TensorFlow's SAME padding of an even-sized input puts the odd pixel last.
  const padding = height - strides[0];
  const [before, after] = [Math.floor(padding / 2), Math.ceil(padding / 2)];
  return applyChannelsFirst(graph, input, image =>
    addActivation(
      context,
      graph.addNode('Conv', [image, kernel, ...bias], {
        group: isDepthwise ? channelCount : 1,
        kernel_shape: [height, width],
        pads: [before, before, after, after],
        strides,
      }),
    ),
  );
}

function mapOperator(opType: string): Converter {
  return ({ graph, inputs }) => graph.addNode(opType, inputs);
}

const CONVERTERS: Record<string, Converter> = {
  AddV2: mapOperator('Add'),
  // Its operands are non-negative integers, for which Div rounds down.
  FloorDiv: mapOperator('Div'),
  GatherNd: mapOperator('GatherND'),
  Identity: mapOperator('Identity'),
  Mul: mapOperator('Mul'),
  RealDiv: mapOperator('Div'),
  Reshape: mapOperator('Reshape'),
  Sigmoid: mapOperator('Sigmoid'),
  Sqrt: mapOperator('Sqrt'),
  Sub: mapOperator('Sub'),
  _FusedConv2D: convertConvolution,
  DepthwiseConv2dNative: convertConvolution,
  FusedDepthwiseConv2dNative: convertConvolution,
  ArgMax: ({ graph, inputs, getWeight }) =>
    graph.addNode('ArgMax', [inputs[0]], {
      axis: readIntegers(getWeight(1))[0],
      keepdims: 0,
    }),
  Cast: ({ graph, inputs }) => graph.addCast(inputs[0], DataType.FLOAT),
  ConcatV2: ({ graph, inputs, getWeight }) =>
    graph.addNode('Concat', inputs.slice(0, -1), {
      axis: readIntegers(getWeight(inputs.length - 1))[0],
    }),
  ExpandDims: ({ graph, inputs, getWeight }) =>
    graph.addNode('Unsqueeze', [
      inputs[0],
      graph.addIntegers(readIntegers(getWeight(1))),
    ]),
  Pack: ({ graph, node, inputs }) => {
    const axis = Number(node.attr.axis.i);
    const slices = inputs.map(input =>
      graph.addNode('Unsqueeze', [input, graph.addIntegers([axis])]),
    );
    return graph.addNode('Concat', slices, { axis });
  },
  // Every resize in MoveNet doubles the size.
  ResizeBilinear: ({ graph, inputs }) =>
    applyChannelsFirst(graph, inputs[0], image =>
      graph.addNode('Resize', [image, '', graph.addFloats([1, 1, 2, 2])], {
        mode: 'linear',
      }),
    ),
  SquaredDifference: ({ graph, inputs }) => {
    const difference = graph.addNode('Sub', inputs);
    return graph.addNode('Mul', [difference, difference]);
  },
  Squeeze: ({ graph, node, inputs }) => {
    const axes = (node.attr.squeeze_dims.list?.i ?? []).map(Number);
    return graph.addNode('Squeeze', [inputs[0], graph.addIntegers(axes)]);
  },
  Unpack: ({ graph, node, inputs }) =>
    Array.from({ length: Number(node.attr.num.i) }, (_, index) =>
      graph.addNode('Gather', [inputs[0], graph.addIntegers([index], [])], {
        axis: Number(node.attr.axis.i),
      }),
    ),
};

/**
 * Adds `model` to `graph`, fed by the tensor `image`. Returns the ONNX tensor
 * of each TF.js tensor name.
 */
export function convertOperators(
  graph: OnnxGraph,
  model: TfjsModel,
  image: string,
): Record<string, string> {
  const tensors: Record<string, string> = {};
  for (const node of model.nodes) {
    const inputNames = node.input ?? [];
    const getWeight = (inputIndex: number): TfjsWeight => {
      const weight = model.weights.get(inputNames[inputIndex]);
      if (!weight) {
        throw new Error(
          `Input ${inputIndex} of ${node.name} is not a constant`,
        );
      }
      return weight;
    };
    const inputs = inputNames.map(
      (name, inputIndex) =>
        (tensors[name] ??= addWeight(graph, getWeight(inputIndex))),
    );
    const convert =
      node.op === 'Placeholder' ? () => image : CONVERTERS[node.op];
    if (!convert) {
      throw new Error(`Node ${node.name} has the unsupported op ${node.op}`);
    }
    [convert({ graph, node, inputs, getWeight })]
      .flat()
      .forEach((output, index) => {
        tensors[index === 0 ? node.name : `${node.name}:${index}`] = output;
      });
  }
  return tensors;
}
