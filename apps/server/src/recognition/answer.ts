import { MIXED_BREED_NAME, type IdentifyResponse } from '@petbreed/contract';

type Candidate = IdentifyResponse['candidates'][number];

/** Every breed's chance. What they leave of 1 is the chance of "none". */
export type Scores = Record<'dog' | 'cat', Candidate[]>;

const MAX_CANDIDATES = 3;

const totalOf = (candidates: Candidate[]) =>
  candidates.reduce((total, { confidence }) => total + confidence, 0);

/** Of the likelier one. */
export const chanceOfSpecies = ({ dog, cat }: Scores) => Math.max(totalOf(dog), totalOf(cat));

/** A mix still resembles something: its own chance is shared out among the breeds that follow. */
function withResemblances(ranked: Candidate[]): Candidate[] {
  const [first, ...breeds] = ranked;
  if (first?.name !== MIXED_BREED_NAME) return ranked;
  const total = totalOf(breeds) || 1;
  const share = ({ name, confidence }: Candidate) => ({
    name,
    confidence: first.confidence * (confidence / total),
  });
  return [first, ...breeds.map(share)];
}

/** The species comes from summed scores, so a dog like no one breed is still a dog. */
export function toAnswer(scores: Scores): IdentifyResponse {
  const [dog, cat] = [totalOf(scores.dog), totalOf(scores.cat)];
  // A cat beside a dog splits the score between them, and is still no reason to find neither.
  if (dog + cat < 0.5) return { species: 'none', candidates: [] };

  const species = dog >= cat ? 'dog' : 'cat';
  const candidates = withResemblances(
    scores[species].toSorted((a, b) => b.confidence - a.confidence),
  )
    .slice(0, MAX_CANDIDATES)
    .map(({ name, confidence }) => ({ name, confidence: Math.floor(confidence * 1e4) / 1e4 }));
  return { species, candidates };
}
