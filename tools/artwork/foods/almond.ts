import type { Solid } from '../layers/pieces';
import { abs, smoothMax, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

export const slicedAlmond: Solid = (random) => {
  const a = random(30, 40);
  const b = a * random(0.42, 0.56);
  const seed = random(0, 99);
  const toasted = random() ** 2;
  const edge = (x: number, y: number) => ellipsoid(x, y * (1 + (0.35 * x) / a), 0.1, a, b, b);
  return {
    half: [a + 1, b * 1.2, 5],
    shape: (x, y, z) => 0.85 * smoothMax(edge(x, y), abs(z - x * x * 0.0015) - 2, 1),
    paint(x, y, _z, surface) {
      material(surface, 0xf8eacc, 0.25, 0.35, 0.6);
      mix(
        surface,
        0xdca458,
        toasted * 0.8 + 0.35 * smoothstep(-10, 0, edge(x, y)) + 0.2 * noise2(x, y, 30, seed),
      );
      mix(surface, 0xa8682c, smoothstep(-2.6, -0.8, edge(x, y)));
    },
  };
};
