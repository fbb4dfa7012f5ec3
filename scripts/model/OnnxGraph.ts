import { onnx } from 'onnx-proto';

export const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const OPSET_VERSION = 17;
const IR_VERSION = 8;

/** Numbers are integer attributes. */
type Attributes = Record<string, number | number[] | string>;

export interface TensorSignature {
  name: string;
  dataType: number;
  /** A string names a dynamic dimension. */
  dims: (number | string)[];
}

function createAttribute(
  name: string,
  value: Attributes[string],
): onnx.IAttributeProto {
  if (typeof value === 'string') {
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  }
  return typeof value === 'number'
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.INTS, ints: value };
}

function createValueInfo(signature: TensorSignature): onnx.IValueInfoProto {
  const dim = signature.dims.map(size =>
    typeof size === 'string' ? { dimParam: size } : { dimValue: size },
  );
  return {
    name: signature.name,
    type: { tensorType: { elemType: signature.dataType, shape: { dim } } },
  };
}

/** Builds an ONNX graph. Each `add` method returns the name of the new tensor. */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];

  addNode(
    opType: string,
    input: string[],
    attributes: Attributes = {},
  ): string {
    const name = `n${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) =>
      createAttribute(key, value),
    );
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  addCast(input: string, dataType: number): string {
    return this.addNode('Cast', [input], { to: dataType });
  }

  addConstant(tensor: onnx.ITensorProto): string {
    const name = `c${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }

  addIntegers(values: number[], dims = [values.length]): string {
    return this.addConstant({
      dataType: DataType.INT64,
      dims,
      int64Data: values,
    });
  }

  addFloats(values: number[], dims = [values.length]): string {
    return this.addConstant({
      dataType: DataType.FLOAT,
      dims,
      floatData: values,
    });
  }

  /** Serialises the graph, with the tensor `result` as its only output. */
  encode(
    inputs: TensorSignature[],
    output: TensorSignature,
    result: string,
  ): Uint8Array {
    const identity = {
      opType: 'Identity',
      input: [result],
      output: [output.name],
    };
    const usedNames = new Set(this.nodes.flatMap(node => node.input));
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name: 'movenet',
        node: [...this.nodes, identity],
        initializer: this.initializers.filter(({ name }) =>
          usedNames.has(name),
        ),
        input: inputs.map(createValueInfo),
        output: [createValueInfo(output)],
      },
    }).finish();
  }
}
