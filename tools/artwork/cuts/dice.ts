import type { Solid } from '../layers/pieces';
import { abs, bell, max, min, smoothstep } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { fleshPainter, type Flesh } from './flesh';

/** A knife-cut cube `size` across, with any skin on one face. */
export function dice(flesh: Flesh, size: number): Solid {
  return (random) => {
    const a = size * random(0.44, 0.62);
    const b = size * random(0.42, 0.54);
    const c = size * random(0.34, 0.46);
    const skew = random(-0.2, 0.2);
    const seed = random(0, 99);
    const paint = fleshPainter(flesh, random);
    const margin = size * 0.06 + 1;
    return {
      half: [a + b * 0.2 + margin, b + margin, c + margin],
      shape: (x, y, z) =>
        0.85 *
        (box(x + skew * y, y, z, a, b, c, size * 0.09) +
          size * 0.035 * noise3(x, y, z, size * 0.7, seed)),
      grain: (x, y, z) => 0.15 * noise3(x, y, z, 6, seed),
      paint(x, y, z, surface) {
        const toEnd = a - abs(x + skew * y);
        const toSide = b - abs(y);
        const toTop = c - abs(z);
        const toEdge = max(min(toEnd, toSide), min(max(toEnd, toSide), toTop));
        paint(x, y, z, surface, smoothstep(6, 3.5, b - y), bell(toEdge, size * 0.16));
      },
    };
  };
}
