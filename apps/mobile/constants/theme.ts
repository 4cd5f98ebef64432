const colors = {
  page: '#0a0e1a',
  card: '#141927',
  raised: '#1e2535',
  hairline: '#232e42',
  /** The edge of a field or control: 3:1 against the page and cards. */
  outline: '#5d6e88',
  text: '#f5f0e8',
  quiet: '#8fa0b5',
  accent: '#c9a84c',
  onAccent: '#0a0e1a',
  accentWash: '#26241f',
  accentEdge: '#574c2c',
  danger: '#f07a7a',
  dangerWash: '#281a25',
  dangerEdge: '#5c333d',
  /** Dark enough to keep 4.5:1 for text and accent over a white photo. */
  scrim: 'rgba(10, 14, 26, 0.84)',
  backdrop: '#000000',
  track: 'rgba(245, 240, 232, 0.14)',
};

/** `maxScale` limits how far the phone's text size enlarges a style; large styles need less. */
const type = {
  wordmark: { fontFamily: 'Nunito_800ExtraBold', size: 32, line: 38, maxScale: 1.3 },
  title: { fontFamily: 'Inter_700Bold', size: 30, line: 36, maxScale: 1.15 },
  hero: { fontFamily: 'Inter_700Bold', size: 28, line: 33, maxScale: 1.2 },
  section: { fontFamily: 'Inter_700Bold', size: 20, line: 26, maxScale: 1.5 },
  button: { fontFamily: 'Nunito_800ExtraBold', size: 17, line: 22, maxScale: 1.7 },
  row: { fontFamily: 'Inter_600SemiBold', size: 15, line: 21, maxScale: 2 },
  body: { fontFamily: 'Inter_400Regular', size: 14, line: 21, maxScale: 2 },
  /** 16 keeps mobile browsers from zooming in on focus. */
  input: { fontFamily: 'Inter_400Regular', size: 16, line: 22, maxScale: 2 },
  label: { fontFamily: 'Inter_600SemiBold', size: 13, line: 18, maxScale: 2 },
  caption: { fontFamily: 'Inter_400Regular', size: 12, line: 16, maxScale: 2 },
  captionBold: { fontFamily: 'Inter_600SemiBold', size: 12, line: 16, maxScale: 2 },
  /** Five labels must share one line. */
  tab: { fontFamily: 'Inter_400Regular', size: 12, line: 16, maxScale: 1 },
};

export const theme = {
  colors,
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { tile: 12, card: 14, sheet: 28, pill: 999 },
  size: { touch: 44, tile: 40, content: 600 },
};

export type Theme = typeof theme;
export type ColorName = keyof typeof colors;
export type TextVariant = keyof typeof type;
