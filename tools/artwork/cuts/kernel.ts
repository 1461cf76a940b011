import type { Solid } from '../layers/pieces';
import type { Vector } from '../renderer/math';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';
import type { Flesh } from './flesh';

/** A grain or seed, each its own size and tone. `taper` makes it a teardrop. */
export function kernel(
  { colors, gloss = 0.4, glow = 0.7 }: Flesh,
  [length, width, thickness]: Vector,
  { taper = 0, vary = 0.15 } = {},
): Solid {
  return (random) => {
    const size = random(1 - vary, 1 + vary) / 2;
    const a = length * size;
    const b = width * size;
    const c = thickness / 2;
    const tone = random() ** 2;
    const bend = random(-0.14, 0.14) / a;
    return {
      half: [a + 0.5, b * (1 + taper) + a * 0.14, c + 0.5],
      shape: (x, y, z) => ellipsoid(x, (y + bend * x * x) * (1 + (taper * x) / a), z, a, b, c),
      paint(_x, _y, _z, surface) {
        material(surface, colors[0], gloss, 0.28, glow);
        mix(surface, colors[1], tone);
      },
    };
  };
}
