import type { Solid } from '../layers/pieces';
import { abs } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** A broad fold of egg, as a slow spatula gathers it. */
export const eggFold: Solid = (random) => {
  const a = random(48, 74);
  const b = random(30, 42);
  const bend = random(0.003, 0.008);
  const seed = random(0, 99);
  const pleat = (x: number, y: number, z: number) =>
    abs(noise3(x * 0.25, y + bend * x * x, z * 0.5, 34, seed));
  return {
    half: [a + 12, b + 30, 32],
    shape: (x, y, z) =>
      0.6 *
      (ellipsoid(x, y + bend * x * x - 8, z, a, b, 19) +
        4.5 * noise3(x, y, z, 36, seed) -
        6 * pleat(x, y, z)),
    grain: (x, y, z) => 0.35 * noise3(x, y, z, 10, seed),
    paint(x, y, z, surface) {
      material(surface, 0xfac83c, 0.45, 0.22, 0.95);
      mix(surface, 0xfde898, 0.15 + 0.6 * pleat(x, y, z) + 0.3 * noise3(x, y, z, 44, seed));
    },
  };
};
