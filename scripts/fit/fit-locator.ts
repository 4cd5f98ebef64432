import type { Encoders } from '@petbreed/server/recognition/model/encoders/open';
import type { Linear } from '@petbreed/server/recognition/linear';
import { PATCH_GRID, VIEW_SIDE } from '@petbreed/server/recognition/model/onnx/transformer';
import { scale } from '@petbreed/server/recognition/vectors';
import sharp from 'sharp';
import type { LabelledPhoto } from '../photos/labelled-photos';
import { at } from './matrix';
import type { Random } from './random';
import { refine, type Example } from './softmax-regression';

const COLLAGES = 400;
const PULL = 0.3;
const PATCH_SIDE = VIEW_SIDE / PATCH_GRID;

/** In patches. */
function randomBox(random: Random) {
  const [width, height] = [random.between(3, 10), random.between(3, 10)];
  return {
    width,
    height,
    left: random.between(0, PATCH_GRID - width),
    top: random.between(0, PATCH_GRID - height),
  };
}

async function pasted({ path }: LabelledPhoto, box: ReturnType<typeof randomBox>) {
  const resized = sharp(path).resize(box.width * PATCH_SIDE, box.height * PATCH_SIDE, {
    fit: 'fill',
  });
  return {
    input: await resized.png().toBuffer(),
    left: box.left * PATCH_SIDE,
    top: box.top * PATCH_SIDE,
  };
}

/**
 * The photos come with no boxes, so collages stand in: a close-up of a pet pasted on a scene,
 * over a pasted decoy, lest the locator learn to find pasted things.
 */
export async function fitLocator(
  training: LabelledPhoto[],
  encoders: Encoders,
  random: Random,
): Promise<Linear> {
  const scenes = training.filter(({ set }) => set === 'not-pets');
  const dogs = training.filter(({ set }) => set === 'stanford');
  const cats = training.filter(({ set, species }) => set === 'oxford' && species === 'cat');

  const examples: Example[] = [];
  for (let collage = 0; collage < COLLAGES; collage++) {
    const box = randomBox(random);
    const view = await sharp(random.pick(scenes).path)
      .resize(VIEW_SIDE, VIEW_SIDE, { fit: 'fill' })
      .composite([
        await pasted(random.pick(scenes), randomBox(random)),
        await pasted(random.pick(collage % 2 ? dogs : cats), box),
      ])
      .removeAlpha()
      .raw()
      .toBuffer();
    (await encoders.small(view)).patches.forEach((features, index) => {
      const x = (index % PATCH_GRID) - box.left;
      const y = Math.floor(index / PATCH_GRID) - box.top;
      const isPet = x >= 0 && x < box.width && y >= 0 && y < box.height;
      examples.push({ features, classes: [isPet ? 0 : 1] });
    });
  }
  const zeros = scale(at(examples, 0).features, 0);
  return refine({ rows: [zeros, zeros], bias: new Float32Array(2) }, examples, () => PULL);
}
