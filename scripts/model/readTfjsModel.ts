import fs from 'node:fs';
import path from 'node:path';

/** Integers and base64-encoded strings are JSON strings in this format. */
interface TfjsAttribute {
  i?: string;
  list?: { i?: string[]; s?: string[] };
  shape?: { dim: { size: string }[] };
}

export interface TfjsNode {
  name: string;
  op: string;
  input?: string[];
  attr: Record<string, TfjsAttribute>;
}

export interface TfjsWeight {
  shape: number[];
  dtype: 'int32' | 'float16';
  bytes: Buffer;
}

export interface TfjsModel {
  /** In topological order, without the constants. */
  nodes: TfjsNode[];
  weights: Map<string, TfjsWeight>;
}

interface ModelFile {
  modelTopology: { node: TfjsNode[] };
  weightsManifest: {
    paths: string[];
    weights: {
      name: string;
      shape: number[];
      dtype: string;
      quantization?: { dtype: string };
    }[];
  }[];
}

/** Reads a TF.js graph model that has one weight file. */
export function readTfjsModel(jsonPath: string): TfjsModel {
  const file: ModelFile = JSON.parse(fs.readFileSync(jsonPath, 'utf8'));
  const [manifest] = file.weightsManifest;
  const data = fs.readFileSync(
    path.join(path.dirname(jsonPath), manifest.paths[0]),
  );
  const weights = new Map<string, TfjsWeight>();
  let offset = 0;
  for (const { name, shape, ...encoding } of manifest.weights) {
    const dtype = encoding.quantization?.dtype ?? encoding.dtype;
    if (dtype !== 'int32' && dtype !== 'float16') {
      throw new Error(`Weight ${name} has the unsupported dtype ${dtype}`);
    }
    const byteCount = shape.reduce(
      (product, size) => product * size,
      dtype === 'int32' ? 4 : 2,
    );
    weights.set(name, {
      shape,
      dtype,
      bytes: data.subarray(offset, offset + byteCount),
    });
    offset += byteCount;
  }
  const nodes = file.modelTopology.node.filter(node => node.op !== 'Const');
  return { nodes, weights };
}
