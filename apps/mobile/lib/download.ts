/** Saves a file to a browser's downloads. Only `.web.ts` twins may call it. */
export function download(uri: string, name: string) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
