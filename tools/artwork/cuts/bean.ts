import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, max, smoothstep } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { mix, type Color } from '../renderer/surface';
import { fleshPainter, type Flesh } from './flesh';

interface Markings {
  eye?: Color;
  mottle?: Color;
}

/** A plump, slightly bent bean. */
export function bean(
  flesh: Flesh,
  length: number,
  width: number,
  { eye, mottle }: Markings = {},
): Solid {
  return (random) => {
    const a = length * random(0.44, 0.56);
    const r = width * random(0.47, 0.53);
    const seed = random(0, 99);
    const paint = fleshPainter(flesh, random);
    return {
      half: [a + 2, r + a * 0.2, r],
      shape: (x, y, z) =>
        0.85 *
        (hypot(max(abs(x) - a + r * 1.1, 0) * 0.92, y + (0.17 * x * x) / a - 2, z * 1.18) - r),
      grain: (x, y, z) => 0.2 * noise3(x, y, z, 13, seed),
      paint(x, y, z, surface) {
        paint(x, y, z, surface);
        if (mottle !== undefined)
          mix(surface, mottle, 0.6 * smoothstep(0.1, 0.6, noise3(x * 0.4, y, z, 6, seed)));
        if (eye !== undefined)
          mix(
            surface,
            eye,
            bell(x, a * 0.2) * bell(z, r * 0.35) * smoothstep(-r * 0.5, -r * 0.8, y),
          );
      },
    };
  };
}
