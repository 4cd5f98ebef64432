import type { Recognizer } from '@/lib/recognizer/types';

/** Fixed results, chosen by a word in the photo's address. For tests only. */
export const localRecognizer: Recognizer = {
  async identify(photo) {
    if (photo.includes('offline')) throw new TypeError('Network request failed');
    if (photo.includes('car')) return { species: 'none', candidates: [] };
    return {
      species: 'dog',
      candidates: [
        { name: 'Beagle', confidence: 0.72 },
        { name: 'Basset Hound', confidence: 0.18 },
      ],
    };
  },
};
