import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { cookbook, expectNoFaults } from './cookbook';

function jsonFilesIn(folder) {
  const path = join(__dirname, '../../src/data', folder);
  return readdirSync(path)
    .filter((name) => name.endsWith('.json'))
    .map((name) => ({
      id: `${folder}/${name}`,
      stem: basename(name, '.json'),
      content: JSON.parse(readFileSync(join(path, name), 'utf8')),
    }));
}

test('each recipe file is named for its id and is in the index', () => {
  expectNoFaults(jsonFilesIn('recipes'), ({ stem, content }) => [
    content.id !== stem && `has the id "${content.id}"`,
    !cookbook.recipes.has(content.id) && 'is not in recipes/index.ts',
  ]);
});

test('each ingredient file holds one aisle and is in the index', () => {
  expectNoFaults(jsonFilesIn('ingredients'), ({ stem, content }) =>
    content.map(({ id, aisle }) => [
      aisle !== stem && `${id} belongs in ${aisle}.json`,
      !cookbook.ingredients.has(id) && 'is not in ingredients/index.ts',
    ]),
  );
});
