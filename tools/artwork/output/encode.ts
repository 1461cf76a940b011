import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import { renderDish } from '../dish';
import { PICTURE_SIZE } from '../renderer/scene';
import { draftFile, largeFile, smallFile } from './files';

type Rendering = ReturnType<typeof renderDish>;

const LARGE = { width: PICTURE_SIZE, maxBytes: 90_000 };
const SMALL = { width: 288, maxBytes: 14_000 };
const BEST_QUALITY = 85;
const WORST_QUALITY = 31;

const open = ({ pixels, size }: Rendering) =>
  sharp(pixels, { raw: { width: size, height: size, channels: 3 } });

/** The best WebP that fits. */
async function encode(rendering: Rendering, { width, maxBytes }: typeof LARGE) {
  const pixels = new Uint8ClampedArray(await open(rendering).resize(width).raw().toBuffer());
  for (let quality = BEST_QUALITY; quality >= WORST_QUALITY; quality -= 3) {
    const webp = await open({ pixels, size: width })
      .webp({ quality, effort: 6, smartSubsample: true })
      .toBuffer();
    if (webp.length <= maxBytes) return { webp, quality };
  }
  throw new Error(`The ${width} px picture has too much fine detail to fit ${maxBytes} bytes.`);
}

/** Writes both of the app's files, and returns a line about them. */
export async function writeFinal(id: string, rendering: Rendering) {
  const large = await encode(rendering, LARGE);
  const small = await encode(rendering, SMALL);
  await writeFile(largeFile(id), large.webp);
  await writeFile(smallFile(id), small.webp);
  return [large, small]
    .map(({ webp, quality }) => `${webp.length} bytes at quality ${quality}`)
    .join(', ');
}

export async function writeDraft(id: string, rendering: Rendering) {
  await open(rendering).resize(PICTURE_SIZE).png().toFile(draftFile(id));
}
