import type { Solid } from '../layers/pieces';
import { lerp, smoothstep } from '../renderer/math';
import { fractal3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** Cheese broken with the fingers. It has no flat face, which would make it a marshmallow. */
export function softCheeseCrumb(smallest: number, largest: number): Solid {
  return (random) => {
    const r = lerp(smallest, largest, random() ** 2) / 2;
    const seed = random(0, 99);
    return {
      half: [r * 1.6, r * 1.3, r],
      shape: (x, y, z) =>
        0.6 *
        (ellipsoid(x, y, z, r * 1.2, r * 0.9, r * 0.55) +
          r * 0.3 * fractal3(x, y, z, r * 1.5 + 4, seed)),
      paint(x, y, z, surface) {
        material(surface, 0xfcf7e8, 0.2, 0.4, 0.95);
        mix(surface, 0xf0e0b4, 0.6 * smoothstep(0.1, 0.8, fractal3(x, y, z, 34, seed)));
      },
    };
  };
}
