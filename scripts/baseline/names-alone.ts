import { toAnswer } from '@petbreed/server/recognition/answer';
import { dot, softmax } from '@petbreed/server/recognition/vectors';
import type { Outcome } from '../evaluate/measures';
import { breedClasses } from '../fit/classes';
import { at } from '../fit/matrix';
import { openWorkbench } from '../fit/workbench';
import type { LabelledPhoto } from '../photos/labelled-photos';

/** About the factor by which SigLIP itself turns a cosine into a logit. */
const SHARPNESS = 100;

/** What the encoder gives with no fitted head: the breed whose name suits the photo best. */
export async function answerByNames(photos: LabelledPhoto[]): Promise<Outcome[]> {
  const { embedTexts, embedPhotos } = await openWorkbench();
  const dogs = await breedClasses('dog', embedTexts);
  const classes = [...dogs, ...(await breedClasses('cat', embedTexts))];
  return (await embedPhotos(photos)).map((photo) => {
    const scores = softmax(
      Float32Array.from(classes, ({ expected }) => SHARPNESS * dot(expected, photo.embedding)),
    );
    const all = classes.map(({ name }, index) => ({ name, confidence: at(scores, index) }));
    return {
      photo,
      answer: toAnswer({ dog: all.slice(0, dogs.length), cat: all.slice(dogs.length) }),
    };
  });
}
