import type { Solid } from '../layers/pieces';
import { abs, bell, max, smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** Fried gold on the outside, and kept square so that it is not taken for chicken. */
export const dicedTofu: Solid = (random) => {
  const half = random(20, 24);
  const seed = random(0, 99);
  return {
    half: [half + 1, half + 1, half + 1],
    shape: (x, y, z) => box(x, y, z, half, half, half, 3),
    grain: (x, y, z) => 0.2 * noise3(x, y, z, 6, seed),
    paint(x, y, z, surface) {
      const fried =
        smoothstep(half - 8, half - 1, z) * (0.7 + 0.4 * bell(half - max(abs(x), abs(y)), 6));
      material(surface, 0xfaeecc, 0.4, 0.2, 0.5);
      mix(surface, 0xe8a844, fried * 1.3);
      mix(surface, 0xb0601c, smoothstep(0.55, 1.25, fried + 0.4 * fractal3(x, y, z, 24, seed)));
    },
  };
};
