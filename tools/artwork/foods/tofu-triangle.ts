import type { Solid } from '../layers/pieces';
import { abs, bell, smoothMax, smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** A finger-thick triangle, fried crisp and lacquered with soy. Its apex points away from `turn`. */
export const glazedTofuTriangle: Solid = (random) => {
  const size = random(62, 68);
  const seed = random(0, 99);
  const sear = random(0.9, 1.05);
  const edge = (x: number, y: number) =>
    smoothMax(
      smoothMax(y - x * 0.8 - size * 0.8, -y - x * 0.8 - size * 0.8, 22) * 0.78,
      x - size,
      20,
    );
  return {
    half: [size + 4, size * 1.7, 32],
    shape: (x, y, z) =>
      0.8 *
      (smoothMax(edge(x, y), abs(z) - 28, 10) +
        1.8 * noise3(x, y, z, 48, seed) +
        0.6 * noise3(x, y, z, 14, seed)),
    grain: (x, y, z) => 0.16 * noise3(x, y, z, 5, seed),
    paint(x, y, z, surface) {
      const onFace = smoothstep(16, 26, abs(z));
      const heat =
        sear * (0.2 + onFace * (0.58 + 0.36 * bell(edge(x, y), 11))) +
        0.28 * fractal3(x, y, z, 40, seed) +
        0.1 * noise3(x, y, z, 5, seed);
      material(surface, 0xf6e0a8, 0.9, 0.1, 0.45);
      mix(surface, 0xe8a63c, smoothstep(0.05, 0.5, heat));
      mix(surface, 0xb8621a, smoothstep(0.45, 0.9, heat));
      mix(surface, 0x6a2c0c, smoothstep(0.82, 1.25, heat));
    },
  };
};
