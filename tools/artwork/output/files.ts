import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url).href);

export const DISH_FOLDER = fromRoot('tools/artwork/dishes');
export const ASSET_FOLDER = fromRoot('assets/dishes');
export const DRAFT_FOLDER = fromRoot('dist/artwork');
export const PICTURE_MODULE = fromRoot('src/data/pictures.ts');

export const largeFile = (id: string) => `${ASSET_FOLDER}/${id}.webp`;
export const smallFile = (id: string) => `${ASSET_FOLDER}/${id}-small.webp`;
export const draftFile = (id: string) => `${DRAFT_FOLDER}/${id}.png`;

/** Sorted names of a folder's files that end in `suffix`, without it. */
export function idsIn(folder: string, suffix: string) {
  return readdirSync(folder)
    .filter((file) => file.endsWith(suffix))
    .map((file) => file.slice(0, -suffix.length))
    .sort();
}
