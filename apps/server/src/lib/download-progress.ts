import type { DownloadProgress } from '../recognition/model/download';

const megabytes = (bytes: number) => Math.round(bytes / 1e6);

/** Shows the model's download: one updating line on a terminal, else a line for each 10%. */
export function showDownloadProgress(output: { isTTY?: boolean; write(text: string): unknown }) {
  const step = output.isTTY ? 1 : 10;
  let shown: number | undefined;

  return ({ receivedBytes, totalBytes, setback }: DownloadProgress) => {
    if (setback) {
      const { reason, waitSeconds } = setback;
      output.write(`Waiting for the model's host: ${reason}. Trying again in ${waitSeconds} s.\n`);
      return;
    }
    const percent = Math.floor((100 * receivedBytes) / totalBytes / step) * step;
    if (percent === shown) return;
    if (shown === undefined)
      output.write('If you stop this download, the next start resumes it.\n');
    shown = percent;
    const line = `Downloading the model (once only): ${percent}% of ${megabytes(totalBytes)} MB`;
    output.write(output.isTTY && percent < 100 ? `${line}\r` : `${line}\n`);
  };
}
