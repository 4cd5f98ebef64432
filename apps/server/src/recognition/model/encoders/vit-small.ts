import { readAffine, splitProjection } from '../onnx/affine';
import { Graph } from '../onnx/graph';
import type { Weights } from '../onnx/safetensors';
import { Transformer } from '../onnx/transformer';

const DEPTH = 12;

/** ViT-S/16 without its classifier: `pixels` to `embedding`, and a feature row for each of `patches`. */
export function buildVitSmall(weights: Weights): Uint8Array {
  const graph = new Graph();
  const layers = new Transformer(graph, {
    heads: 6,
    normEpsilon: 1e-6,
    geluApproximation: 'none',
    precision: 'int8',
  });
  const patches = layers.patchTokens(readAffine(weights, 'patch_embed.proj'));
  let tokens = graph.op('Add', [
    graph.op('Concat', [graph.tensor(weights('cls_token')), patches], { axis: 1 }),
    graph.tensor(weights('pos_embed')),
  ]);
  for (let index = 0; index < DEPTH; index++) {
    const read = (name: string) => readAffine(weights, `blocks.${index}.${name}`);
    tokens = layers.block(tokens, {
      attentionNorm: read('norm1'),
      ...splitProjection(read('attn.qkv')),
      attentionOutput: read('attn.proj'),
      mlpNorm: read('norm2'),
      expand: read('mlp.fc1'),
      contract: read('mlp.fc2'),
    });
  }
  const normed = layers.norm(tokens, readAffine(weights, 'norm'));
  graph.output('embedding', graph.slice(normed, 1, 0, 1));
  graph.output('patches', graph.slice(normed, 1, 1, Number.MAX_SAFE_INTEGER));
  return graph.serialise();
}
