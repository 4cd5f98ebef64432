const DEFAULT_FONT_SIZE = 16;

// react-native-web fixes `fontScale` at 1, so follow the browser's own font size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useTextScale(): number {
  return scale;
}
