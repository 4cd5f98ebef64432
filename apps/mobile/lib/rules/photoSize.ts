/** The long edge of what is sent for analysis. */
export const UPLOAD_EDGE = 1024;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** The same shape, at most `longEdge` on its long edge, and never enlarged. */
export function fittedSize({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
