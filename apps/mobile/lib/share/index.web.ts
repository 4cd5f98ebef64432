import { domToJpeg } from 'modern-screenshot';

import { download } from '../download';

const WIDTH = 1080;

export const SHARE_ACTION = 'download';

/** Few desktop browsers have a share sheet, so the picture goes to the downloads. */
export async function shareView(view: HTMLElement) {
  const jpeg = await domToJpeg(view, { scale: WIDTH / view.offsetWidth, quality: 0.92 });
  download(jpeg, 'petbreed-result.jpg');
}
