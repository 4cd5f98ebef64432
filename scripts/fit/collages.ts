import { PATCH_GRID, VIEW_SIDE } from '@petbreed/server/recognition/model/onnx/transformer';
import sharp, { type Sharp } from 'sharp';
import type { LabelledPhoto } from '../photos/labelled-photos';
import type { Random } from './random';

const PATCH_SIDE = VIEW_SIDE / PATCH_GRID;
const CORNER_SHARE = 0.3;

/** In patches. Some are thin, as a pet is once a panorama has been squeezed square. */
function randomBox(random: Random) {
  const [width, height] = [random.between(2, 9), random.between(2, 9)];
  return {
    width,
    height,
    left: random.between(0, PATCH_GRID - width),
    top: random.between(0, PATCH_GRID - height),
  };
}

async function pasted(picture: Sharp, box: ReturnType<typeof randomBox>) {
  const resized = picture.resize(box.width * PATCH_SIDE, box.height * PATCH_SIDE, { fit: 'fill' });
  return {
    input: await resized.png().toBuffer(),
    left: box.left * PATCH_SIDE,
    top: box.top * PATCH_SIDE,
  };
}

/** A corner of a pet's photo, which mostly shows what pets lie on: blankets, sofas, grass. */
async function surroundings({ path }: LabelledPhoto, random: Random): Promise<Sharp> {
  const whole = await sharp(path).metadata();
  const width = Math.ceil(whole.width * CORNER_SHARE);
  const height = Math.ceil(whole.height * CORNER_SHARE);
  const left = random.pick([0, whole.width - width]);
  const top = random.pick([0, whole.height - height]);
  return sharp(path).extract({ left, top, width, height });
}

/**
 * The photos come with no boxes, so collages stand in: a close-up of a pet pasted on a scene,
 * over pasted decoys, lest the locator learn to find pasted things, or blankets.
 */
export async function* drawCollages(training: LabelledPhoto[], count: number, random: Random) {
  const scenes = training.filter(({ set }) => set === 'not-pets');
  const dogs = training.filter(({ set }) => set === 'stanford');
  const cats = training.filter(({ set, species }) => set === 'oxford' && species === 'cat');
  const atHome = training.filter(({ set, species }) => set !== 'stanford' && species !== 'none');
  if ([scenes, dogs, cats].some((photos) => photos.length === 0)) {
    throw new Error('Fitting needs training photos in the sets not-pets, stanford and oxford.');
  }

  for (let collage = 0; collage < count; collage++) {
    const box = randomBox(random);
    const view = await sharp(random.pick(scenes).path)
      .resize(VIEW_SIDE, VIEW_SIDE, { fit: 'fill' })
      .composite([
        await pasted(await surroundings(random.pick(atHome), random), randomBox(random)),
        await pasted(await surroundings(random.pick(atHome), random), randomBox(random)),
        await pasted(sharp(random.pick(collage % 2 ? dogs : cats).path), box),
      ])
      .removeAlpha()
      .raw()
      .toBuffer();
    const showsPet = (patch: number) => {
      const x = (patch % PATCH_GRID) - box.left;
      const y = Math.floor(patch / PATCH_GRID) - box.top;
      return x >= 0 && x < box.width && y >= 0 && y < box.height;
    };
    yield { view, showsPet };
  }
}
