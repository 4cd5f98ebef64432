import onnxProto from 'onnx-proto';
import type { Tensor } from './safetensors';

const { onnx } = onnxProto;
const { AttributeType } = onnx.AttributeProto;
export const { DataType } = onnx.TensorProto;

type ConstantData = Float32Array | Int8Array | Uint8Array | BigInt64Array;
type Attributes = Record<string, number | number[] | string | { float: number }>;

const CONTRIB_DOMAIN = 'com.microsoft';
/** ONNX Runtime's fused kernels, which are outside the ONNX standard. */
const CONTRIB_OPS = new Set(['DynamicQuantizeMatMul', 'MultiHeadAttention']);

function dataTypeOf(data: ConstantData) {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof Int8Array) return DataType.INT8;
  return data instanceof Uint8Array ? DataType.UINT8 : DataType.INT64;
}

function toAttribute([name, value]: [string, Attributes[string]]) {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

/** Collects nodes and constants into an ONNX model. A value is referred to by its name. */
export class Graph {
  private readonly proto = new onnx.GraphProto({ name: 'graph' });
  private valueCount = 0;

  input(name: string, elemType: number, shape: (number | string)[]): string {
    const dim = shape.map((size) =>
      typeof size === 'number' ? { dimValue: size } : { dimParam: size },
    );
    this.proto.input.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
    return name;
  }

  output(name: string, value: string): void {
    this.proto.node.push({ opType: 'Identity', input: [value], output: [name] });
    this.proto.output.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
  }

  constant(data: ConstantData, dims: number[] = [data.length]): string {
    const name = this.nextName();
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.proto.initializer.push({ name, dims, dataType: dataTypeOf(data), rawData });
    return name;
  }

  tensor({ data, shape }: Tensor): string {
    return this.constant(data, shape);
  }

  scalar(value: number): string {
    return this.constant(Float32Array.of(value), []);
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    const output = this.nextName();
    this.addNode(opType, input, [output], attributes);
    return output;
  }

  /** For an operator with several results. */
  opWithOutputs(count: number, opType: string, input: string[], attributes: Attributes = {}) {
    const outputs = Array.from({ length: count }, () => this.nextName());
    this.addNode(opType, input, outputs, attributes);
    return outputs;
  }

  slice(value: string, axis: number, start: number, end: number): string {
    return this.op('Slice', [value, this.integers(start), this.integers(end), this.integers(axis)]);
  }

  reshape(value: string, ...shape: number[]): string {
    return this.op('Reshape', [value, this.integers(...shape)]);
  }

  serialise(): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: 9,
      opsetImport: [{ version: 20 }, { domain: CONTRIB_DOMAIN, version: 1 }],
      graph: this.proto,
    }).finish();
  }

  private addNode(opType: string, input: string[], output: string[], attributes: Attributes) {
    const domain = CONTRIB_OPS.has(opType) ? CONTRIB_DOMAIN : '';
    const attribute = Object.entries(attributes).map(toAttribute);
    this.proto.node.push({ opType, domain, input, output, attribute });
  }

  private nextName(): string {
    return `v${this.valueCount++}`;
  }
}
