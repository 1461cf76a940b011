import { sauce } from '../layers/sauces';
import { bell } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function oat(random: Random): Piece {
  const a = random(13, 22);
  const b = a * random(0.55, 0.75);
  const seed = random(0, 99);
  const tone = random();
  return {
    half: [a + 3, b + 3, 8],
    shape: (x, y, z) => ellipsoid(x, y, z, a, b, 5) + 1.2 * noise3(x, y, z, 13, seed),
    paint(x, y, z, surface) {
      material(surface, 0xf0dfbc, 0.3, 0.4, 0.6);
      mix(surface, 0xcfa868, tone * 0.8 + 0.3 * noise2(x, y, 12, seed));
      mix(surface, 0x9c6c38, 0.75 * tone * bell(y + noise2(x, 0, 14, seed), 1.7));
    },
  };
}

export const porridge = sauce(0xefe0c0, 0xe0c898);
