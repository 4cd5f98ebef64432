/** Builds a value on first use, to keep the work out of the app's launch. */
export function lazy<Value>(build: () => Value): () => Value {
  let built: Value | undefined;
  return () => (built ??= build());
}
