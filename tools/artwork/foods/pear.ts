import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, max, min, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { cells, fractal3, noise2, noise3 } from '../renderer/noise';
import { capsule, ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** A slim wedge, plump at one end and drawn out to a neck at the other, caramelized in the pan. */
export const goldenPearWedge: Solid = (random) => {
  const a = random(140, 156);
  const seed = random(0, 99);
  const sear = random(0.75, 1.05);
  const back = (x: number, y: number) =>
    smoothMin(
      ellipsoid(x + a * 0.34, y + 40, 0.1, a * 0.66, 90, 90),
      ellipsoid(x - a * 0.3, y + 40, 0.1, a * 0.7, 48, 48),
      24,
    );
  const core = (x: number, y: number) => 8 * bell(x + a * 0.34, 32) - y - 46;
  return {
    half: [a + 4, 58, 21],
    shape: (x, y, z) =>
      0.85 * smoothMax(smoothMax(back(x, y), core(x, y), 8), abs(z) - 12 - y * 0.13, 7),
    grain: (x, y, z) => 0.04 * noise3(x, y, z, 5, seed) + 1.1 * noise3(x * 0.5, y, z, 30, seed),
    paint(x, y, z, surface) {
      const heat =
        sear *
        (0.27 +
          0.42 * bell(max(back(x, y), core(x, y)) + 8, 11) +
          0.4 * fractal3(x * 0.7, y, z, 80, seed) +
          0.3 * bell(hypot((x + a * 0.3) * 0.5, y - 14), 30) +
          0.06 * noise2(x, y, 4));
      material(surface, 0xfceab0, 0.85, 0.12, 0.85);
      mix(surface, 0xf2bc48, smoothstep(0.1, 0.55, heat));
      mix(surface, 0xa85414, smoothstep(0.45, 1.05, heat));
      mix(surface, 0x98922a, 0.95 * smoothstep(-9, -5.5, back(x, y)));
    },
  };
};

/** A whole pear on its side, with its stalk toward +x. */
export const wholePear: Solid = (random) => {
  const seed = random(0, 99);
  const stalk = (x: number, y: number, z: number) =>
    capsule(x, y - 0.006 * max(0, x - 120) ** 2, z, [110, 0, 0], [180, 0, 10], 5.5);
  const fruit = (x: number, y: number, z: number) =>
    smoothMin(hypot(x + 62, y, z) - 100, ellipsoid(x - 52, y, z, 78, 50, 50), 46) +
    2.5 * noise3(x, y, z, 100, seed);
  return {
    half: [190, 108, 108],
    shape: (x, y, z) => 0.9 * min(fruit(x, y, z), stalk(x, y, z)),
    paint(x, y, z, surface) {
      material(surface, 0xb0b83c, 0.4, 0.36, 0.4);
      mix(surface, 0xdccc50, 0.5 + 0.5 * fractal3(x, y, z, 120, seed));
      mix(surface, 0xd4682c, 0.75 * bell(hypot(x + 60, y - 40), 70));
      mix(surface, 0x7c6428, 0.55 * smoothstep(0.2, 0.08, cells(x, y, 9).distance));
      mix(surface, 0x5c3c1c, smoothstep(3, 0.5, stalk(x, y, z)));
    },
  };
};
