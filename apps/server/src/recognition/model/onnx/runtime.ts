import type { InferenceSession } from 'onnxruntime-node';

type ModelInputs = Record<string, { data: Float32Array | Uint8Array; shape: number[] }>;

/** Runs a model, blocking its thread, and gives a way to read each output by name. */
export type Model = (inputs: ModelInputs) => Promise<(output: string) => Float32Array>;

/** The runtime reads this as it loads, which is why it is imported late. */
export function turnTelemetryOff(): void {
  process.env.ORT_DISABLE_TELEMETRY = '1';
}

/** Without `threads`, the runtime's own defaults apply. */
export async function openModel(source: string | Uint8Array, threads?: number): Promise<Model> {
  turnTelemetryOff();
  const { InferenceSession: Session, Tensor } = await import('onnxruntime-node');
  const options: InferenceSession.SessionOptions =
    threads === undefined
      ? {}
      : { intraOpNumThreads: threads, extra: { session: { intra_op: { allow_spinning: '0' } } } };
  // The runtime takes a path or bytes, but its typings have no overload for either at once.
  const session = await Session.create(source as string, options);

  return async (inputs) => {
    const feeds = Object.entries(inputs).map(([name, { data, shape }]) => [
      name,
      new Tensor(data instanceof Uint8Array ? 'uint8' : 'float32', data, shape),
    ]);
    const results = await session.run(Object.fromEntries(feeds));
    return (output) => results[output]?.data as Float32Array;
  };
}
