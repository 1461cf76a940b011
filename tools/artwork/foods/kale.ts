import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, max, sin, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** A torn piece of curly kale: flat at the rib and ever more ruffled toward the edge. */
export const kale: Solid = (random) => {
  const r = random(38, 62);
  const seed = random(0, 99);
  const tone = random();
  const outward = (x: number, y: number) =>
    hypot(x, y * 1.35) / r + 0.25 * noise2(x, y, r * 0.8, seed) + 0.09 * noise2(x, y, 11, seed);
  const ruffle = (x: number, y: number) =>
    7 * noise2(x, y, 52, seed + 1) +
    5 * smoothstep(0.2 * r, r, hypot(x, y * 1.35)) * noise2(x, y, 17, seed + 2);
  return {
    half: [r * 1.35, r, 15],
    shape: (x, y, z) => 0.6 * max((outward(x, y) - 1) * r, abs(z - ruffle(x, y)) - 1.8),
    grain: (x, y) => 0.25 * noise2(x, y, 7, seed),
    paint(x, y, _z, surface) {
      material(surface, 0x22421c, 0.45, 0.24, 0.3);
      mix(surface, 0x557e30, 0.5 * tone + 0.45 * smoothstep(0.6, 1, outward(x, y)));
      const veins = max(
        bell(y + 4 * noise2(x, 0, 50, seed), 1.8),
        0.4 * bell(sin((x - abs(y)) / 7), 0.16),
      );
      mix(surface, 0x94b068, 0.55 * veins);
    },
  };
};
