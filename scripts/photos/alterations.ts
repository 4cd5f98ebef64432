import sharp, { type Sharp } from 'sharp';

/** Makes a worse shot of the same animal. `turn` alternates the choices that have two sides. */
export type Alteration = (photo: Buffer, turn: number) => Promise<Buffer>;

/** As the app sends a photo. */
const asUpload = (image: Sharp) => image.jpeg({ quality: 80 }).toBuffer();

const TALL_FRAME = { width: 576, height: 1024 };

/** The whole photo in one half of a 9:16 frame, with its own top edge smeared over the rest. */
const tallFrame: Alteration = async (photo, turn) => {
  const { width, height } = await sharp(photo).metadata();
  const backdrop = await sharp(photo)
    .extract({ left: 0, top: 0, width, height: Math.ceil(height / 20) })
    .resize({ ...TALL_FRAME, fit: 'fill' })
    .blur(12)
    .toBuffer();
  const input = await sharp(photo)
    .resize(TALL_FRAME.width, TALL_FRAME.height / 2, { fit: 'inside' })
    .toBuffer();
  return asUpload(sharp(backdrop).composite([{ input, gravity: turn % 2 ? 'north' : 'south' }]));
};

const crop: Alteration = async (photo) => {
  const { width, height } = await sharp(photo).metadata();
  const left = Math.round(width * 0.05);
  const top = Math.round(height * 0.05);
  return asUpload(
    sharp(photo).extract({ left, top, width: width - 2 * left, height: height - 2 * top }),
  );
};

const blur: Alteration = async (photo) => {
  const { width, height } = await sharp(photo).metadata();
  return asUpload(sharp(photo).blur(Math.min(width, height) / 128));
};

export const ALTERATIONS = {
  mirror: (photo) => asUpload(sharp(photo).flop()),
  crop,
  dim: (photo) => asUpload(sharp(photo).linear(0.3, 0)),
  blur,
  tall: tallFrame,
} satisfies Record<string, Alteration>;

export const asPhoneUpload = (path: string) =>
  asUpload(sharp(path).resize(1024, 1024, { fit: 'inside' }));

/** The lower half, any way up: mostly a body with no face, as an animal is when curled up asleep. */
export const faceless: Alteration = async (photo, turn) => {
  const { width, height } = await sharp(photo).metadata();
  const top = Math.round(height * 0.45);
  const body = sharp(photo).extract({ left: 0, top, width, height: height - top });
  return asUpload(body.rotate(90 * (turn % 4)));
};
