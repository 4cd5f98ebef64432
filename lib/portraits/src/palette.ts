import type { CoatColour, Look } from '@petbreed/catalog';

export const INK = '#1A1317';

export const COAT_COLOURS: Record<CoatColour, string> = {
  white: '#FAF6EE',
  ivory: '#F5EBD7',
  cream: '#F1DFBE',
  yellow: '#EBCB94',
  wheaten: '#DFC49A',
  fawn: '#D9B07C',
  sand: '#DBA866',
  apricot: '#E2AC72',
  gold: '#DEA050',
  orange: '#E8953F',
  tan: '#C58748',
  red: '#C67438',
  rust: '#AE6332',
  chestnut: '#9E4F28',
  mahogany: '#833A20',
  liver: '#6E4532',
  chocolate: '#5C3B2D',
  seal: '#3F2F2A',
  brown: '#957351',
  taupe: '#7D675C',
  mouse: '#998F8C',
  silver: '#D2D0CE',
  ash: '#ADAAA7',
  grey: '#898A90',
  blue: '#7E8696',
  steel: '#565C6B',
  charcoal: '#45444C',
  black: '#302E37',
  pink: '#E5B5A4',
};

/** An odd-eyed animal has one eye of this colour and one blue. */
export const EYE_COLOURS: Record<Look['eyeColour'], string> = {
  dark: '#4E2C18',
  brown: '#7E4A20',
  amber: '#B47A2E',
  gold: '#DDB63E',
  copper: '#E88F26',
  green: '#9DBE5A',
  aqua: '#7CC6C0',
  blue: '#72B2E8',
  odd: '#D9A436',
};

export const NOSE_COLOURS: Record<NonNullable<Look['nose']>, string> = {
  black: '#211C22',
  slate: '#44424E',
  brown: '#48261F',
  flesh: '#8F5A4A',
  brick: '#B5624F',
  pink: '#DE9290',
};

export const BACKDROPS: Record<Look['backdrop'], string> = {
  teal: '#5F9C9E',
  sky: '#6E95BA',
  sage: '#8FAC8B',
  sand: '#CDB584',
  plum: '#8D7FA8',
  rose: '#BE8C8C',
};
