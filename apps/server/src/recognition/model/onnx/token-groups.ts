import type { Graph } from './graph';

interface Attended {
  tokens: string;
  query: string;
  key: string;
}

const NEVER = 1e4;

const squareMatrix = (side: number, cell: (row: number, column: number) => number) =>
  Float32Array.from({ length: side * side }, (_, at) => cell(Math.floor(at / side), at % side));

/**
 * Merges alike tokens, so that later blocks have fewer to work on (Bolya et al., "Token Merging",
 * 2023). Those that draw little attention go first, which spares the animal's face.
 */
export class TokenGroups {
  /** [patch, token]: 1 where the patch has gone into the token. */
  members: string;
  /** [token, 1]: how many patches each token stands for. Unset until the first merge. */
  private sizes: string | undefined;

  constructor(
    private readonly graph: Graph,
    private count: number,
    private readonly layout: { heads: number; width: number },
  ) {
    this.members = this.square((row, column) => Number(row === column));
  }

  /** Gives a merged token the attention that its patches would have had between them. */
  attentionBias(queries = this.count): string | undefined {
    const { graph, sizes } = this;
    return (
      sizes &&
      graph.op('Expand', [
        graph.reshape(graph.op('Log', [sizes]), 1, 1, 1, this.count),
        graph.integers(1, 1, queries, this.count),
      ])
    );
  }

  /** Leaves `kept` tokens, which must be at least half of them. */
  merge(attended: Attended, kept: number): string {
    const { graph } = this;
    const keys = graph.op('LpNormalization', [graph.reshape(attended.key, this.count, -1)]);
    const likeness = graph.op('Gemm', [keys, keys], { transB: 1 });

    // Only even tokens go, and only for odd ones, so that two twins never both go.
    const distances = graph.op('Sub', [
      this.square((row, column) => (row % 2 === 0 && column % 2 === 1 ? 1 : NEVER)),
      likeness,
    ]);
    const losses = graph.op('Mul', [
      graph.op('ReduceMin', [distances, graph.integers(1)], { keepdims: 0 }),
      this.attentionReceived(attended),
    ]);
    const [, survivors = ''] = graph.opWithOutputs(2, 'TopK', [losses, graph.integers(kept)]);

    // A survivor must choose itself even in a tie, or its group would be empty.
    const preferences = graph.op('Add', [likeness, this.square((a, b) => Number(a === b))]);
    const joins = graph.op('Hardmax', [graph.op('Gather', [preferences, survivors], { axis: 1 })]);
    const patchCounts = this.sizes ? graph.op('Mul', [joins, this.sizes]) : joins;
    const weights = graph.op('Transpose', [patchCounts]);

    this.sizes = graph.op('ReduceSum', [weights, graph.integers(1)]);
    this.members = graph.op('MatMul', [this.members, joins]);
    this.count = kept;
    return graph.op('MatMul', [graph.op('Div', [weights, this.sizes]), attended.tokens]);
  }

  private attentionReceived({ query, key }: Attended): string {
    const { graph } = this;
    const { heads, width } = this.layout;
    const byHead = (value: string, perm: number[]) =>
      graph.op('Transpose', [graph.reshape(value, this.count, heads, -1)], { perm });
    const logits = graph.op('Mul', [
      graph.op('MatMul', [byHead(query, [1, 0, 2]), byHead(key, [1, 2, 0])]),
      graph.scalar(Math.sqrt(heads / width)),
    ]);
    return graph.op('ReduceMean', [graph.op('Softmax', [logits]), graph.integers(0, 1)], {
      keepdims: 0,
    });
  }

  private square(cell: (row: number, column: number) => number): string {
    return this.graph.constant(squareMatrix(this.count, cell), [this.count, this.count]);
  }
}
