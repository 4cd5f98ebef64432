import { quantise, stack, transpose, type Affine } from './affine';
import { DataType, type Graph } from './graph';

/** Every image model here sees a square of this many pixels, cut into a grid of patches. */
export const VIEW_SIDE = 224;
export const VIEW_SHAPE = [VIEW_SIDE, VIEW_SIDE, 3];
const PATCH_SIDE = 16;
export const PATCH_GRID = VIEW_SIDE / PATCH_SIDE;
export const PATCH_COUNT = PATCH_GRID * PATCH_GRID;

export interface BlockWeights {
  attentionNorm: Affine;
  query: Affine;
  key: Affine;
  value: Affine;
  attentionOutput: Affine;
  mlpNorm: Affine;
  expand: Affine;
  contract: Affine;
}

export type Precision = 'float32' | 'int8';

interface TransformerOptions {
  heads: number;
  normEpsilon: number;
  geluApproximation: 'tanh' | 'none';
  precision: Precision;
}

/** The layers of a pre-norm transformer, added to a graph. Tokens are [batch, token, feature]. */
export class Transformer {
  constructor(
    private readonly graph: Graph,
    private readonly options: TransformerOptions,
  ) {}

  /** Declares the `pixels` input, a square of RGB bytes, and embeds its patches as tokens. */
  patchTokens(projection: Affine): string {
    const { graph } = this;
    const bytes = graph.input('pixels', DataType.UINT8, VIEW_SHAPE);
    const floats = graph.op('Cast', [bytes], { to: DataType.FLOAT });
    const centred = graph.op('Sub', [
      graph.op('Div', [floats, graph.scalar(127.5)]),
      graph.scalar(1),
    ]);
    const tiles = graph.reshape(centred, PATCH_GRID, PATCH_SIDE, PATCH_GRID, PATCH_SIDE, 3);
    const patches = graph.op('Transpose', [tiles], { perm: [0, 2, 4, 1, 3] });
    return this.floatDense(graph.reshape(patches, 1, PATCH_COUNT, -1), projection);
  }

  block(tokens: string, weights: BlockWeights): string {
    return this.mlp(this.selfAttention(tokens, weights).tokens, weights);
  }

  /** The first half of a block. `bias` is added to the attention's logits. */
  selfAttention(tokens: string, weights: BlockWeights, bias?: string) {
    const { graph } = this;
    const projected = this.dense(
      this.norm(tokens, weights.attentionNorm),
      stack([weights.query, weights.key, weights.value]),
    );
    const [query = '', key = '', value = ''] = graph.opWithOutputs(3, 'Split', [projected], {
      axis: 2,
      num_outputs: 3,
    });
    const mixed = this.attention({ query, key, value }, bias);
    const update = this.dense(mixed, weights.attentionOutput);
    return { tokens: graph.op('Add', [tokens, update]), query, key };
  }

  attention({ query, key, value }: Record<'query' | 'key' | 'value', string>, bias?: string) {
    const inputs = [query, key, value, ...(bias ? ['', '', bias] : [])];
    return this.graph.op('MultiHeadAttention', inputs, { num_heads: this.options.heads });
  }

  mlp(tokens: string, weights: Pick<BlockWeights, 'mlpNorm' | 'expand' | 'contract'>): string {
    const expanded = this.dense(this.norm(tokens, weights.mlpNorm), weights.expand);
    const hidden = this.graph.op('Gelu', [expanded], {
      approximate: this.options.geluApproximation,
    });
    return this.graph.op('Add', [tokens, this.denseWithOutliers(hidden, weights.contract)]);
  }

  norm(tokens: string, { weight, bias }: Affine): string {
    const { graph } = this;
    return graph.op('LayerNormalization', [tokens, graph.constant(weight), graph.constant(bias)], {
      epsilon: { float: this.options.normEpsilon },
    });
  }

  dense(tokens: string, layer: Affine): string {
    if (this.options.precision === 'float32') return this.floatDense(tokens, layer);
    return this.integerProduct(tokens, layer, this.graph.constant(layer.bias));
  }

  /**
   * A few tokens leave the MLP's activation hundreds of times larger than the rest, which one
   * shared scale would round to zero. So each token is scaled by its own peak, and back again.
   */
  private denseWithOutliers(tokens: string, layer: Affine): string {
    if (this.options.precision === 'float32') return this.floatDense(tokens, layer);
    const { graph } = this;
    const peaks = graph.op('Max', [
      graph.op('ReduceMax', [tokens, graph.integers(-1)]),
      graph.scalar(1),
    ]);
    const product = this.integerProduct(graph.op('Div', [tokens, peaks]), layer);
    return graph.op('Add', [graph.op('Mul', [product, peaks]), graph.constant(layer.bias)]);
  }

  private integerProduct(tokens: string, layer: Affine, bias = ''): string {
    const { graph } = this;
    const { integers, scales } = quantise(layer);
    const matrix = graph.constant(integers, [integers.length / scales.length, scales.length]);
    return graph.op('DynamicQuantizeMatMul', [tokens, matrix, graph.constant(scales), '', bias]);
  }

  private floatDense(tokens: string, { weight, bias }: Affine): string {
    const { graph } = this;
    const shape = [weight.length / bias.length, bias.length];
    const product = graph.op('MatMul', [
      tokens,
      graph.constant(transpose(weight, bias.length), shape),
    ]);
    return graph.op('Add', [product, graph.constant(bias)]);
  }
}
