import { existsSync } from 'node:fs';
import path from 'node:path';

/** The browser that tests and the benchmark drive: `CHROMIUM_PATH`, or the one on `PATH`. */
export function findChromium(): string {
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = folders.flatMap((folder) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}
