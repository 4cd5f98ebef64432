const megabytes = (bytes: number) => Math.round(bytes / 1e6);

interface Progress {
  receivedBytes: number;
  totalBytes: number;
}

/** Shows the model's download: one updating line on a terminal, else a line for each 10%. */
export function showDownloadProgress(output: { isTTY?: boolean; write(text: string): unknown }) {
  const step = output.isTTY ? 1 : 10;
  let shown: number | undefined;

  return ({ receivedBytes, totalBytes }: Progress) => {
    const percent = Math.floor((100 * receivedBytes) / totalBytes / step) * step;
    if (percent === shown) return;
    shown = percent;
    const line = `Downloading the model (once only): ${percent}% of ${megabytes(totalBytes)} MB`;
    output.write(output.isTTY && percent < 100 ? `${line}\r` : `${line}\n`);
  };
}
