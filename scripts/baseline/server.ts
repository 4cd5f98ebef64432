// The stock classifier behind our own HTTP layer, so that only the recognizers differ.
import { createApp } from '@petbreed/server/app';
import { listen } from '@petbreed/server/lib/listen';
import { openModel } from '@petbreed/server/recognition/model/onnx/runtime';
import type { Recognition } from '@petbreed/server/recognition/pool';
import { readSettings } from '@petbreed/server/settings';
import { pino } from 'pino';
import sharp from 'sharp';
import { prepareBaseline } from './model';
import { IMAGENET_BREEDS } from './imagenet-breeds';

/** Low, so that a pet on a sofa is not lost to ImageNet's class for the sofa. */
const MIN_PET_PROBABILITY = 0.05;

const settings = readSettings(process.env);
const classify = await openModel(await prepareBaseline(settings.MODEL_DIR));

const identify: Recognition['identify'] = async (photo) => {
  const data = await sharp(photo)
    .autoOrient()
    .resize(224, 224, { fit: 'fill', kernel: 'linear' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const probabilities = (await classify({ pixels: { data, shape: [224, 224, 3] } }))(
    'probabilities',
  );

  const breeds = new Map<string, { species: 'cat' | 'dog'; name: string; confidence: number }>();
  for (const { classIndex, species, name } of IMAGENET_BREEDS) {
    const confidence = (breeds.get(name)?.confidence ?? 0) + (probabilities[classIndex] ?? 0);
    breeds.set(name, { species, name, confidence: Math.min(1, confidence) });
  }
  const ranked = [...breeds.values()].sort((a, b) => b.confidence - a.confidence);
  const [best] = ranked;
  if (!best || ranked.reduce((sum, breed) => sum + breed.confidence, 0) < MIN_PET_PROBABILITY) {
    return { species: 'none', candidates: [] };
  }
  const candidates = ranked
    .filter(({ species }) => species === best.species)
    .slice(0, 3)
    .map(({ name, confidence }) => ({ name, confidence }));
  return { species: best.species, candidates };
};

const app = createApp({ identify, close: async () => {} }, settings, pino({ level: 'silent' }));
const listener = await listen(app, settings);
process.on('disconnect', () => void listener.close());
process.send?.({ url: listener.url });
