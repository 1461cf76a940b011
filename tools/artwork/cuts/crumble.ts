import type { Solid } from '../layers/pieces';
import { hypot, lerp, max, smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';
import type { Flesh } from './flesh';

/** A broken lump between two widths, most of them near the smaller. */
export function crumble(
  { colors, gloss = 0.3, glow = 0.85 }: Flesh,
  smallest: number,
  largest: number,
): Solid {
  return (random) => {
    const size = lerp(smallest, largest, random() ** 2) / 2;
    const seed = random(0, 99);
    const a = size * random(0.9, 1.2);
    // Small cubes look like marshmallows, so small lumps are flatter and more broken.
    const small = size < 22;
    const c = size * (small ? 0.55 : random(0.65, 0.9));
    return {
      half: [a + 4, size + 4, c + 4],
      shape(x, y, z) {
        const broken =
          hypot(x, y, z) -
          size * (small ? 1.05 : 1.25) +
          size * 0.45 * fractal3(x, y, z, size * 1.4 + 4, seed);
        return 0.7 * max(box(x, y, z, a, size, c, 2) + 1.2 * fractal3(x, y, z, 20, seed), broken);
      },
      grain: (x, y, z) =>
        0.1 * noise3(x, y, z, 4.5, seed) + 0.6 * smoothstep(0.5, 0.9, noise3(x, y, z, 9, seed)),
      paint(x, y, z, surface) {
        material(surface, colors[0], gloss, 0.35, glow);
        mix(surface, colors[1], 0.5 * smoothstep(0.2, 0.8, fractal3(x, y, z, 34, seed)));
      },
    };
  };
}
