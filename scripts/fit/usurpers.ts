import { logitsOf, type Linear } from '@petbreed/server/recognition/linear';
import { at } from './matrix';
import type { Example } from './softmax-regression';

/** Those of the `unproven` classes that come first on an example that would otherwise be right. */
export function findUsurpers(layer: Linear, unproven: number[], heldOut: Example[]): Set<number> {
  const usurpers = new Set<number>();
  for (const { features, classes } of heldOut) {
    const logits = logitsOf(layer, features);
    const ranked = [...logits.keys()].sort((a, b) => at(logits, b) - at(logits, a));
    const place = ranked.findIndex((index) => classes.includes(index));
    const ahead = ranked.slice(0, place);
    if (ahead.every((index) => unproven.includes(index))) {
      for (const index of ahead) usurpers.add(index);
    }
  }
  return usurpers;
}
