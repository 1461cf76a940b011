import type { Solid } from '../layers/pieces';
import { bell, hypot, min, smoothstep } from '../renderer/math';
import { cells, fractal3, noise2, noise3 } from '../renderer/noise';
import { capsule, ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** A red apple standing upright, streaked outward from the hollow of its stalk. */
export const wholeApple: Solid = (random) => {
  const r = random(104, 112);
  const seed = random(0, 99);
  const stalk = (x: number, y: number, z: number) =>
    capsule(x, y, z, [0, 0, r * 0.5], [24, -18, r * 0.86], 4.5);
  const fruit = (x: number, y: number, z: number) =>
    ellipsoid(x, y, z, r, r, r * 0.8) + 30 * bell(hypot(x, y), 30) + 3 * noise3(x, y, z, 110, seed);
  return {
    half: [r + 5, r + 5, r],
    shape: (x, y, z) => 0.75 * min(fruit(x, y, z), stalk(x, y, z)),
    paint(x, y, z, surface) {
      const out = hypot(x, y) + 1;
      const streak = fractal3((x / out) * 70, (y / out) * 70, out * 0.14, 16, seed);
      material(surface, 0xb81c18, 0.7, 0.22, 0.4);
      mix(surface, 0xe8923c, 0.5 * smoothstep(-0.1, 1.1, streak + 0.6 * noise2(x, y, 150, seed)));
      mix(surface, 0xbcb040, smoothstep(40, 12, out + 14 * streak));
      mix(surface, 0xf0c888, 0.5 * smoothstep(0.12, 0.04, cells(x, y, 13).distance));
      mix(surface, 0x4c3018, smoothstep(3, 0.5, stalk(x, y, z)));
    },
  };
};
