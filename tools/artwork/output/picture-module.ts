import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

import { ASSET_FOLDER, idsIn, PICTURE_MODULE } from './files';

/** Metro bundles only files that are named in a `require`, so the app needs them listed. */
export async function writePictureModule() {
  const entries = idsIn(ASSET_FOLDER, '-small.webp').map(
    (id) => `'${id}': {
      large: require('../../assets/dishes/${id}.webp'),
      small: require('../../assets/dishes/${id}-small.webp'),
    },`,
  );
  const source = `// Written by \`npm run artwork\`.
    import type { Picture } from '../domain/content';

    export const pictures: Record<string, Picture> = {
      ${entries.join('\n')}
    };`;
  const options = await resolveConfig(PICTURE_MODULE);
  await writeFile(PICTURE_MODULE, await format(source, { ...options, filepath: PICTURE_MODULE }));
}
