// Renders the icons and the splash picture from mark.svg: `node assets/render.js`.
const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const sharp = require('sharp');

const gold = readFileSync(join(__dirname, 'mark.svg'), 'utf8');

// `share` is the mark's part of the width. Android crops the launcher and splash icons to a circle.
const PICTURES = [
  { file: 'icon.png', size: 1024, share: 0.66, background: '#0a0e1a' },
  { file: 'adaptive-icon.png', size: 1024, share: 0.46 },
  { file: 'splash.png', size: 800, share: 0.6 },
  { file: 'notification-icon.png', size: 96, share: 0.92, svg: gold.replaceAll('#c9a84c', '#fff') },
];

async function render({ file, size, share, background, svg = gold }) {
  const mark = await sharp(Buffer.from(svg), { density: 600 })
    .resize(Math.round(size * share))
    .toBuffer();
  const canvas = sharp({
    create: { width: size, height: size, channels: 4, background: background ?? '#0000' },
  }).composite([{ input: mark }]);
  // The App Store refuses an icon with an alpha channel.
  await (background ? canvas.removeAlpha() : canvas)
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, file));
}

PICTURES.forEach(render);
