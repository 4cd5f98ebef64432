import { readAffine, splitProjection } from './onnx/affine';
import { Graph } from './onnx/graph';
import type { Weights } from './onnx/safetensors';
import { TokenGroups } from './onnx/token-groups';
import { PATCH_COUNT, Transformer, type BlockWeights } from './onnx/transformer';

export const SIGLIP_LAYOUT = {
  width: 768,
  heads: 12,
  normEpsilon: 1e-6,
  geluApproximation: 'tanh',
} as const;
const DEPTH = 12;

/** The tokens that are left, by block. Merging earlier than this costs much more accuracy. */
const TOKENS_KEPT: Record<number, number> = { 4: 150, 6: 112, 8: 80, 10: 48 };

/** The image tower and the text tower have blocks of one shape. */
export const siglipBlocks = (weights: Weights, tower: string): BlockWeights[] =>
  Array.from({ length: DEPTH }, (_, index) => {
    const read = (name: string) => readAffine(weights, `${tower}.encoder.layers.${index}.${name}`);
    return {
      attentionNorm: read('layer_norm1'),
      query: read('self_attn.q_proj'),
      key: read('self_attn.k_proj'),
      value: read('self_attn.v_proj'),
      attentionOutput: read('self_attn.out_proj'),
      mlpNorm: read('layer_norm2'),
      expand: read('mlp.fc1'),
      contract: read('mlp.fc2'),
    };
  });

/** SigLIP 2's image tower: `pixels` to `embedding`, and the last `tokens` with their `members`. */
export function buildSiglip(weights: Weights) {
  const graph = new Graph();
  const layers = new Transformer(graph, { ...SIGLIP_LAYOUT, precision: 'int8' });
  const groups = new TokenGroups(graph, PATCH_COUNT, SIGLIP_LAYOUT);
  const tensor = (name: string) => weights(`vision_model.${name}`);
  const read = (name: string) => readAffine(weights, `vision_model.${name}`);

  let state = graph.op('Add', [
    layers.patchTokens(read('embeddings.patch_embedding')),
    graph.tensor(tensor('embeddings.position_embedding.weight')),
  ]);
  siglipBlocks(weights, 'vision_model').forEach((block, index) => {
    const attended = layers.selfAttention(state, block, groups.attentionBias());
    const kept = TOKENS_KEPT[index];
    state = layers.mlp(kept ? groups.merge(attended, kept) : attended.tokens, block);
  });
  const tokens = layers.norm(state, read('post_layernorm'));

  // A learned probe attends to the tokens, and so pools them into one vector.
  const pooling = new Transformer(graph, { ...SIGLIP_LAYOUT, precision: 'float32' });
  const { query, key, value } = splitProjection({
    weight: tensor('head.attention.in_proj_weight').data,
    bias: tensor('head.attention.in_proj_bias').data,
  });
  const attended = pooling.attention(
    {
      query: pooling.dense(graph.tensor(tensor('head.probe')), query),
      key: pooling.dense(tokens, key),
      value: pooling.dense(tokens, value),
    },
    groups.attentionBias(1),
  );
  const pooled = pooling.dense(attended, read('head.attention.out_proj'));
  const embedding = pooling.mlp(pooled, {
    mlpNorm: read('head.layernorm'),
    expand: read('head.mlp.fc1'),
    contract: read('head.mlp.fc2'),
  });
  graph.output('embedding', embedding);
  graph.output('tokens', tokens);
  graph.output('members', groups.members);
  return graph.serialise();
}
