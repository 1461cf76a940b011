// Fails if a production bundle contains a module from dev/, test/ or tools/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|tools)\//;
const PURCHASE_SERVICE_PATH = '/src/services/purchases.ts';

function readModulePaths(platform: string): string[] {
  const bundleDirectory = path.join('dist/native/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  // Also confirms that the source map's paths have the format DEVELOPMENT_PATH_PATTERN expects.
  assert.ok(
    modulePaths.includes(PURCHASE_SERVICE_PATH),
    `The ${platform} bundle does not contain ${PURCHASE_SERVICE_PATH}`,
  );

  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
  assert.deepEqual(
    developmentPaths,
    [],
    `The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, test/ or tools/`);
}
