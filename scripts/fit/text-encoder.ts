import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { SIGLIP_LAYOUT, siglipBlocks } from '@petbreed/server/recognition/model/siglip';
import { concatenate } from '@petbreed/server/recognition/vectors';
import { readAffine } from '@petbreed/server/recognition/model/onnx/affine';
import { DataType, Graph } from '@petbreed/server/recognition/model/onnx/graph';
import { openSafetensors, type Weights } from '@petbreed/server/recognition/model/onnx/safetensors';
import { openModel } from '@petbreed/server/recognition/model/onnx/runtime';
import { Transformer } from '@petbreed/server/recognition/model/onnx/transformer';

/** SigLIP was trained on texts padded to this length, and pools the last position. */
const TEXT_LENGTH = 64;
const PADDING_TOKEN = 0;
const { width } = SIGLIP_LAYOUT;

function buildTextTower(weights: Weights): Uint8Array {
  const graph = new Graph();
  const layers = new Transformer(graph, { ...SIGLIP_LAYOUT, precision: 'float32' });
  const words = graph.input('words', DataType.FLOAT, [1, TEXT_LENGTH, width]);
  const positions = weights('text_model.embeddings.position_embedding.weight');
  const placed = graph.op('Add', [words, graph.tensor(positions)]);
  const encoded = siglipBlocks(weights, 'text_model').reduce(
    (tokens, block) => layers.block(tokens, block),
    placed,
  );
  const last = graph.slice(encoded, 1, TEXT_LENGTH - 1, TEXT_LENGTH);
  const normed = layers.norm(last, readAffine(weights, 'text_model.final_layer_norm'));
  graph.output('embedding', layers.dense(normed, readAffine(weights, 'text_model.head')));
  return graph.serialise();
}

/** SigLIP 2's text tower. Only fitting needs it. */
export async function openTextEncoder(files: { checkpoint: string; tokenizer: string }) {
  const weights = openSafetensors(files.checkpoint);
  const tokenizer = new Tokenizer(JSON.parse(await readFile(files.tokenizer, 'utf8')), {});
  const vocabulary = weights('text_model.embeddings.token_embedding.weight').data;
  const model = await openModel(buildTextTower(weights));

  return async (text: string): Promise<Float32Array> => {
    const { ids } = tokenizer.encode(text.toLowerCase());
    const words = Array.from({ length: TEXT_LENGTH }, (_, position) => {
      const start = (ids[position] ?? PADDING_TOKEN) * width;
      return vocabulary.subarray(start, start + width);
    });
    const outputs = await model({
      words: { data: concatenate(words), shape: [1, TEXT_LENGTH, width] },
    });
    return outputs('embedding');
  };
}
