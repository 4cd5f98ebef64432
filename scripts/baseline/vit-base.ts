import { readAffine } from '@petbreed/server/recognition/model/onnx/affine';
import { Graph } from '@petbreed/server/recognition/model/onnx/graph';
import type { Weights } from '@petbreed/server/recognition/model/onnx/safetensors';
import { Transformer } from '@petbreed/server/recognition/model/onnx/transformer';

/** The stock ViT-B/16 ImageNet classifier: `pixels` to `probabilities`. */
export function buildVitBase(weights: Weights): Uint8Array {
  const graph = new Graph();
  const layers = new Transformer(graph, {
    heads: 12,
    normEpsilon: 1e-12,
    geluApproximation: 'none',
    precision: 'float32',
  });
  const read = (name: string) => readAffine(weights, name);
  const patches = layers.patchTokens(read('vit.embeddings.patch_embeddings.projection'));
  let tokens = graph.op('Add', [
    graph.op('Concat', [graph.tensor(weights('vit.embeddings.cls_token')), patches], { axis: 1 }),
    graph.tensor(weights('vit.embeddings.position_embeddings')),
  ]);
  for (let index = 0; index < 12; index++) {
    const layer = (name: string) => read(`vit.encoder.layer.${index}.${name}`);
    tokens = layers.block(tokens, {
      attentionNorm: layer('layernorm_before'),
      query: layer('attention.attention.query'),
      key: layer('attention.attention.key'),
      value: layer('attention.attention.value'),
      attentionOutput: layer('attention.output.dense'),
      mlpNorm: layer('layernorm_after'),
      expand: layer('intermediate.dense'),
      contract: layer('output.dense'),
    });
  }
  const summary = layers.norm(graph.slice(tokens, 1, 0, 1), read('vit.layernorm'));
  graph.output('probabilities', graph.op('Softmax', [layers.dense(summary, read('classifier'))]));
  return graph.serialise();
}
