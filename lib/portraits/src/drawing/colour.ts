import { blend } from './geometry';

function channels(colour: string): [number, number, number] {
  const value = parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, index) => blend(value, target[index] ?? 0, share));
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

export function lightness(colour: string): number {
  const [red, green, blue] = channels(colour);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

export const isDark = (colour: string) => lightness(colour) < 0.3;

function isWarm(colour: string): boolean {
  const [red, , blue] = channels(colour);
  return red - blue > 30;
}

/** Grey shadows make a coat look dirty, so each takes its hue from the coat. */
export function shadowOn(colour: string): string {
  if (isDark(colour)) return '#07050A';
  if (isWarm(colour)) return '#64280C';
  return lightness(colour) > 0.88 ? '#6A5444' : '#211C30';
}

export function lightOn(colour: string): string {
  if (isWarm(colour)) return lightness(colour) < 0.45 ? '#EBB088' : '#FFF3D8';
  return isDark(colour) ? '#9499B2' : '#FFFFFF';
}

export const darker = (colour: string, share: number) => mix(colour, shadowOn(colour), share);

export const lighter = (colour: string, share: number) => mix(colour, lightOn(colour), share);
