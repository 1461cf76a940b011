import type { Solid } from '../layers/pieces';
import { abs, bell, min, smoothstep } from '../renderer/math';
import { cells, fractal3, noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { material, mix, stain } from '../renderer/surface';

/** A fried, glazed strip. Its mosaic of pale soybeans keeps it from looking like meat. */
export const glazedTempeh: Solid = (random) => {
  const a = random(58, 74);
  const b = random(26, 31);
  const c = 14;
  const seed = random(0, 99);
  const soybean = (x: number, y: number, z: number) =>
    smoothstep(0.58, 0.36, cells(x * 0.8 + seed * 9, y + z * 0.7, 14).distance);
  return {
    half: [a + 3, b + 3, c + 3],
    shape: (x, y, z) => 0.8 * (box(x, y, z, a, b, c, 4) - 1.3 * soybean(x, y, z)),
    paint(x, y, z, surface) {
      const onEdge = bell(min(a - abs(x), b - abs(y)), 7);
      material(surface, 0xb06c24, 0.7, 0.14, 0.45);
      mix(surface, 0xecbe68, 0.9 * soybean(x, y, z));
      stain(surface, 0xdc9c50, 0.3 + 0.8 * fractal3(x, y, z, 60, seed));
      mix(surface, 0x6c320e, onEdge * (0.6 + 0.5 * noise3(x, y, z, 30, seed)));
    },
  };
};
