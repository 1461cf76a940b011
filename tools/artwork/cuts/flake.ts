import type { Solid } from '../layers/pieces';
import { abs, lerp, max } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { material, mix, type Color } from '../renderer/surface';

/** A small torn bit between two widths, most of them near the smaller. */
export function flake(color: Color, second: Color, smallest: number, largest: number): Solid {
  return (random) => {
    const r = lerp(smallest, largest, random() ** 2) / 2;
    const seed = random(0, 99);
    const tone = random();
    const width = r * random(0.45, 0.8);
    const edge = (x: number, y: number) =>
      max(abs(x + y * 0.4) - r, abs(y + x * 0.2) - width) + r * 0.35 * noise2(x, y, r * 1.5, seed);
    return {
      half: [r * 1.4, r * 1.2, r * 0.4 + 1.5],
      shape: (x, y, z) => 0.7 * max(edge(x, y), abs(z - (0.22 * x * x) / r) - 0.9),
      paint(_x, _y, _z, surface) {
        material(surface, color, 0.35, 0.3, 0.25);
        mix(surface, second, tone);
      },
    };
  };
}
