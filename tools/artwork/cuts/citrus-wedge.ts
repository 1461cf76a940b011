import type { Solid } from '../layers/pieces';
import { abs, atan2, hypot, max, sin, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix, shade, type Color } from '../renderer/surface';

/** A wedge lying on one cut face, showing the other. */
export function citrusWedge(peel: Color, flesh: Color, length: number): Solid {
  const r = length / 2;
  return (random) => {
    const seed = random(0, 99);
    const width = r * 0.74;
    const sacs = (x: number, y: number) => noise2(atan2(y, x) * 50, hypot(x, y) * 0.22, 3.6, seed);
    return {
      half: [r + 2, width / 2 + 3, width * 0.8],
      shape(x, y, z) {
        y += width / 2;
        return smoothMax(
          smoothMax(ellipsoid(x, y, z, r, width, width), z, 3),
          -0.74 * y - 0.67 * z,
          3,
        );
      },
      grain: (x, y, z) => (z > -1 ? 0.25 * sacs(x, y + width / 2) : 0.15 * noise3(x, y, z, 3)),
      paint(x, y, z, surface) {
        y += width / 2;
        const t = hypot(x / r, y / width, z / width);
        const wall = abs(sin(atan2(y, x * 0.8) * 5 + 0.2 * noise2(x, y, 40, seed))) * t;
        material(surface, flesh, 0.5, 0.1, 0.9);
        shade(surface, 0.95 + 0.13 * sacs(x, y));
        mix(
          surface,
          0xfbf4d2,
          max(
            smoothstep(0.03, 0, smoothMin(0.84 - t, wall * 0.25, 0.05) + 0.008),
            smoothstep(7, 3, y),
          ),
        );
        mix(surface, peel, smoothstep(0.9, 0.95, t));
      },
    };
  };
}
