import { create } from 'zustand';

/** Longer than the gap within a double tap, and shorter than it takes to read and aim. */
const PAUSE_MS = 400;

export const useTapsPaused = create(() => false);

let resume: ReturnType<typeof setTimeout> | undefined;

/** Call when controls appear or move, so that a double tap's second half lands on none of them. */
export function pauseTaps() {
  useTapsPaused.setState(true);
  clearTimeout(resume);
  resume = setTimeout(() => useTapsPaused.setState(false), PAUSE_MS);
}
