import type { Solid } from '../layers/pieces';
import { bell, hypot, smoothMax, smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** Half a hard-boiled egg, cut side up, with a dry and crumbly yolk. */
export const boiledEggHalf: Solid = (random) => {
  const a = random(102, 108);
  const b = random(77, 82);
  const yolkAt = random(-24, -8);
  const seed = random(0, 99);
  const face = 28;
  const inYolk = (x: number, y: number) =>
    50 - hypot((x - yolkAt) * 0.95, y) + 1.6 * fractal2(x, y, 34, seed);
  return {
    half: [a + 2, b + 4, face + 2],
    shape: (x, y, z) =>
      0.9 *
      smoothMax(ellipsoid(x, y * (1 + (0.14 * x) / a), z - face, a, b, 2 * face), z - face, 5),
    grain: (x, y) =>
      0.25 * noise2(x * 0.3, y, 22, seed) +
      bell(inYolk(x, y), 2) +
      smoothstep(0, 3, inYolk(x, y)) * 0.9 * fractal2(x, y, 16, seed),
    paint(x, y, _z, surface) {
      const depth = inYolk(x, y);
      if (depth < 0) {
        material(surface, 0xfcfaf2, 0.5, 0.15, 0.9);
        return mix(surface, 0xf4e4b0, 0.6 * bell(depth, 6));
      }
      material(surface, 0xfad45c, 0.08, 0.6, 0.7);
      mix(surface, 0xf6b428, smoothstep(2, 34, depth + 10 * fractal2(x, y, 24, seed)));
    },
  };
};
