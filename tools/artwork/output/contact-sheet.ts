import sharp from 'sharp';

import { DRAFT_FOLDER } from './files';

const CARD = 390;
const THUMBNAIL = 80;
const GAP = 12;
const CELL_WIDTH = CARD + 2 * GAP;
const CELL_HEIGHT = CARD + THUMBNAIL + 3 * GAP;
const LIGHT_PAGE = '#FAFDFE';
const DARK_PAGE = '#2A0E10';

const svg = (width: number, height: number, body: string) =>
  Buffer.from(`<svg width="${width}" height="${height}">${body}</svg>`);

function rounded(file: string, size: number) {
  const mask = svg(size, size, `<rect width="${size}" height="${size}" rx="14"/>`);
  return sharp(file)
    .resize(size)
    .composite([{ input: mask, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** One dish at phone width and as a row's thumbnail, half on the light page and half on the dark. */
async function cell(file: string) {
  const thumbnail = await rounded(file, THUMBNAIL);
  const top = CARD + 2 * GAP;
  const pages = `<rect width="100%" height="100%" fill="${LIGHT_PAGE}"/>
    <rect x="50%" width="50%" height="100%" fill="${DARK_PAGE}"/>`;
  return sharp(svg(CELL_WIDTH, CELL_HEIGHT, pages))
    .composite([
      { input: await rounded(file, CARD), left: GAP, top: GAP },
      { input: thumbnail, left: GAP, top },
      { input: thumbnail, left: GAP + CARD - THUMBNAIL, top },
    ])
    .png()
    .toBuffer();
}

export async function writeContactSheet(files: string[]) {
  const columns = Math.ceil(Math.sqrt(files.length));
  const rows = Math.ceil(files.length / columns);
  const tiles = await Promise.all(
    files.map(async (file, index) => ({
      input: await cell(file),
      left: (index % columns) * CELL_WIDTH,
      top: Math.floor(index / columns) * CELL_HEIGHT,
    })),
  );
  const target = `${DRAFT_FOLDER}/contact-sheet.png`;
  await sharp({
    create: {
      width: columns * CELL_WIDTH,
      height: rows * CELL_HEIGHT,
      channels: 3,
      background: LIGHT_PAGE,
    },
  })
    .composite(tiles)
    .png()
    .toFile(target);
  return target;
}
