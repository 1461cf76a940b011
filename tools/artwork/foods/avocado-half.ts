import type { Solid } from '../layers/pieces';
import { min, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { fractal2, fractal3, noise2, noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** Cut face up with the pit still in it, and its neck toward +x. */
export const avocadoHalf: Solid = (random) => {
  const seed = random(0, 99);
  const fruit = (x: number, y: number, z: number) =>
    smoothMin(ellipsoid(x + 40, y, z, 112, 104, 62), ellipsoid(x - 72, y, z, 80, 58, 46), 44);
  const pit = (x: number, y: number, z: number) => ellipsoid(x + 36, y, z + 6, 56, 49, 42);
  return {
    half: [160, 110, 64],
    shape: (x, y, z) => min(smoothMax(fruit(x, y, z), z, 3), pit(x, y, z)),
    grain: (x, y, z) => 0.1 * noise3(x, y * 0.3, z, 8, seed),
    paint(x, y, z, surface) {
      if (pit(x, y, z) < 0.6) {
        material(surface, 0x94562c, 0.6, 0.25, 0.3);
        mix(surface, 0x5c2e16, 0.4 + 0.5 * fractal3(x, y, z, 40, seed));
        return;
      }
      const depth = -fruit(x, y, 0.1) + noise2(x, y, 7, seed);
      material(surface, 0xeee490, 0.4, 0.3, 0.55);
      mix(surface, 0xbcc858, smoothstep(44, 14, depth + 4 * fractal2(x, y, 26, seed)));
      mix(surface, 0x6c942c, smoothstep(20, 6, depth));
      mix(surface, 0x242c14, smoothstep(7, 4.5, depth));
    },
  };
};
