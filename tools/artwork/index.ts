// npm run artwork -- [--draft] [--sheet] [dish ...]
//
// Draws the named dishes, or all of them, into assets/dishes, with a PNG of each in dist/artwork.
//   --draft  draws at half the resolution, and writes only the PNG.
//   --sheet  makes a contact sheet of the finished pictures, or with --draft of fresh drafts.
import { mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { renderDish, type Dish } from './dish';
import { writeContactSheet } from './output/contact-sheet';
import { writeDraft, writeFinal } from './output/encode';
import {
  ASSET_FOLDER,
  DISH_FOLDER,
  DRAFT_FOLDER,
  draftFile,
  idsIn,
  largeFile,
} from './output/files';
import { writePictureModule } from './output/picture-module';

const DRAFT_SCALE = 1;
const FINAL_SCALE = 2;

async function draw(id: string, draft: boolean) {
  const started = Date.now();
  const description: { default: Dish } = await import(
    pathToFileURL(`${DISH_FOLDER}/${id}.ts`).href
  );
  const rendering = renderDish(id, description.default, draft ? DRAFT_SCALE : FINAL_SCALE);
  await writeDraft(id, rendering);
  const result = draft ? draftFile(id) : await writeFinal(id, rendering);
  console.log(`${id}: ${result} (${((Date.now() - started) / 1000).toFixed(1)} s)`);
}

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    draft: { type: 'boolean', default: false },
    sheet: { type: 'boolean', default: false },
  },
});
// Without a `--` before them, npm keeps the flags for itself and passes them on as settings.
const draft = flags.draft || Boolean(process.env.npm_config_draft);
const wantsSheet = flags.sheet || Boolean(process.env.npm_config_sheet);

const known = idsIn(DISH_FOLDER, '.ts');
const ids = positionals.length > 0 ? positionals : known;
const unknown = ids.filter((id) => !known.includes(id));
if (unknown.length > 0) {
  console.error(`No such dish in tools/artwork/dishes: ${unknown.join(', ')}`);
  process.exit(1);
}

await mkdir(ASSET_FOLDER, { recursive: true });
await mkdir(DRAFT_FOLDER, { recursive: true });
if (draft || !wantsSheet) for (const id of ids) await draw(id, draft);
if (wantsSheet) console.log(await writeContactSheet(ids.map(draft ? draftFile : largeFile)));
else if (!draft) await writePictureModule();
