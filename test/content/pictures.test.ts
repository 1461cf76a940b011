import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { expectNoFaults, recipes } from './cookbook';

const FOLDER = join(__dirname, '../../assets/dishes');

const SIZES = [
  { suffix: '.webp', pixels: 1024, maxBytes: 90_000 },
  { suffix: '-small.webp', pixels: 288, maxBytes: 14_000 },
];

const wanted = recipes.flatMap(({ id, imageAsset }) =>
  SIZES.map(({ suffix, ...limits }) => ({ id, file: imageAsset + suffix, ...limits })),
);

// File managers leave hidden files of their own.
const files = readdirSync(FOLDER).filter((file) => !file.startsWith('.'));

const pictures = wanted
  .filter(({ file }) => files.includes(file))
  .map((picture) => ({ ...picture, bytes: readFileSync(join(FOLDER, picture.file)) }));

test('every recipe has a large and a small picture', () => {
  expectNoFaults(wanted, ({ file }) => !files.includes(file) && `has no ${file}`);
});

test('each is a square WebP of the right size, within its limit in bytes', async () => {
  const measured = await Promise.all(
    pictures.map(async (picture) => ({ ...picture, image: await sharp(picture.bytes).metadata() })),
  );
  expectNoFaults(
    measured,
    ({ file, bytes, pixels, maxBytes, image: { format, width, height } }) => [
      format !== 'webp' && `${file} is a ${format}`,
      (width !== pixels || height !== pixels) &&
        `${file} is ${width} × ${height}, not ${pixels} px`,
      bytes.length > maxBytes && `${file} has ${bytes.length} bytes, over ${maxBytes}`,
    ],
  );
});

test('no two recipes share a picture', () => {
  expectNoFaults(pictures, (picture) => {
    const first = pictures.find(({ bytes }) => bytes.equals(picture.bytes));
    return first !== picture && `${picture.file} is the picture of ${first.id}`;
  });
});

test('no file is left over', () => {
  expect(files.filter((name) => !wanted.some(({ file }) => file === name))).toEqual([]);
});
