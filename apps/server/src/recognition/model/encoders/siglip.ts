import { readAffine, splitProjection } from '../onnx/affine';
import { Graph } from '../onnx/graph';
import type { Weights } from '../onnx/safetensors';
import { Transformer } from '../onnx/transformer';

export const SIGLIP_WIDTH = 768;
export const SIGLIP_LAYOUT = { heads: 12, normEpsilon: 1e-6, geluApproximation: 'tanh' } as const;
const DEPTH = 12;

/** The stack of blocks, which is the same in the image tower and the text tower. */
export function siglipBlocks(layers: Transformer, tokens: string, weights: Weights, tower: string) {
  let state = tokens;
  for (let index = 0; index < DEPTH; index++) {
    const read = (name: string) => readAffine(weights, `${tower}.encoder.layers.${index}.${name}`);
    state = layers.block(state, {
      attentionNorm: read('layer_norm1'),
      query: read('self_attn.q_proj'),
      key: read('self_attn.k_proj'),
      value: read('self_attn.v_proj'),
      attentionOutput: read('self_attn.out_proj'),
      mlpNorm: read('layer_norm2'),
      expand: read('mlp.fc1'),
      contract: read('mlp.fc2'),
    });
  }
  return state;
}

/** SigLIP 2's image tower: `pixels` to `embedding`. */
export function buildSiglip(weights: Weights) {
  const graph = new Graph();
  const layers = new Transformer(graph, { ...SIGLIP_LAYOUT, precision: 'int8' });
  const tensor = (name: string) => weights(`vision_model.${name}`);
  const read = (name: string) => readAffine(weights, `vision_model.${name}`);

  const patches = layers.patchTokens(read('embeddings.patch_embedding'));
  const placed = graph.op('Add', [
    patches,
    graph.tensor(tensor('embeddings.position_embedding.weight')),
  ]);
  const encoded = siglipBlocks(layers, placed, weights, 'vision_model');
  const tokens = layers.norm(encoded, read('post_layernorm'));

  // A learned probe attends to the tokens, and so pools them into one vector.
  const pooling = new Transformer(graph, { ...SIGLIP_LAYOUT, precision: 'float32' });
  const { query, key, value } = splitProjection({
    weight: tensor('head.attention.in_proj_weight').data,
    bias: tensor('head.attention.in_proj_bias').data,
  });
  const attended = pooling.attention([
    pooling.dense(graph.tensor(tensor('head.probe')), query),
    pooling.dense(tokens, key),
    pooling.dense(tokens, value),
  ]);
  const pooled = pooling.dense(attended, read('head.attention.out_proj'));
  const embedding = pooling.mlp(pooled, {
    mlpNorm: read('head.layernorm'),
    expand: read('head.mlp.fc1'),
    contract: read('head.mlp.fc2'),
  });
  graph.output('embedding', embedding);
  return graph.serialise();
}
