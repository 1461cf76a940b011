import type { Solid } from '../layers/pieces';
import { abs, bell, max, smoothMax, smoothstep, type Vector } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { fleshPainter, type Flesh } from './flesh';

/** A crescent cut from something round, lying on its side, with any skin on its thick back. */
export function wedge(flesh: Flesh, [length, width, thickness]: Vector): Solid {
  return (random) => {
    const a = length * random(0.47, 0.55);
    const b = width * random(1.15, 1.35);
    const seed = random(0, 99);
    const paint = fleshPainter(flesh, random);
    const back = (x: number, y: number) => ellipsoid(x, y + b / 2, 0.1, a, b, b);
    const hollow = (x: number, y: number) => b * 0.2 * (1 - (x / a) ** 2) - y - b / 2;
    return {
      half: [a + 1, b / 2 + 1, thickness / 2 + 1],
      shape: (x, y, z) =>
        0.9 *
        smoothMax(
          smoothMax(back(x, y), hollow(x, y), 4),
          abs(z) - thickness * (0.32 + (0.36 * y) / b),
          2.5,
        ),
      grain: (x, y, z) => 0.14 * noise3(x, y, z, 5, seed),
      paint: (x, y, z, surface) =>
        paint(
          x,
          y,
          z,
          surface,
          smoothstep(-6, -3.5, back(x, y)),
          bell(max(back(x, y), hollow(x, y)), 10),
        ),
    };
  };
}
