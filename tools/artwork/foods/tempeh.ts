import type { Solid } from '../layers/pieces';
import { abs, bell, min, smoothstep } from '../renderer/math';
import { cells, fractal3, noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** A fried, glazed strip. Without its soybeans it looks like meat; with bold ones, like peanut brittle. */
export const glazedTempeh: Solid = (random) => {
  const a = random(64, 82);
  const b = random(24, 29);
  const c = 14;
  const seed = random(0, 99);
  const soybean = (x: number, y: number, z: number) =>
    smoothstep(0.7, 0.35, cells(x * 0.8 + seed * 9, y + z * 0.7, 11).distance);
  return {
    half: [a + 3, b + 3, c + 3],
    shape: (x, y, z) => 0.8 * (box(x, y, z, a, b, c, 4) - 1.1 * soybean(x, y, z)),
    paint(x, y, z, surface) {
      const onEdge = bell(min(a - abs(x), b - abs(y)), 7);
      material(surface, 0xb87428, 0.8, 0.14, 0.45);
      mix(surface, 0xe4b058, 0.7 * soybean(x, y, z));
      mix(surface, 0x7c3a10, 0.9 * smoothstep(-0.2, 0.7, fractal3(x, y, z, 56, seed)));
      mix(surface, 0x5c280c, onEdge * (0.7 + 0.4 * noise3(x, y, z, 30, seed)));
    },
  };
};
