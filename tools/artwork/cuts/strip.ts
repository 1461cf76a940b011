import type { Solid } from '../layers/pieces';
import { abs, min, smoothstep, type Vector } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { fleshPainter, type Flesh } from './flesh';

/** A baton, or with a larger `curl` a shred or ribbon. Any skin runs along one side. */
export function strip(flesh: Flesh, [length, width, thickness]: Vector, curl = 0.2): Solid {
  return (random) => {
    const a = length * random(0.35, 0.62);
    const b = width * random(0.4, 0.6);
    const c = thickness / 2;
    const sag = a * curl * random(0.2, 1.2);
    const seed = random(0, 99);
    const paint = fleshPainter(flesh, random);
    const across = (x: number, y: number) =>
      y + sag * ((x / a) ** 2 - 0.5 + 0.2 * noise2(x, 0, a, seed));
    return {
      half: [a + 1, b + sag * 0.7 + 1, c + 1],
      shape: (x, y, z) => 0.75 * box(x, across(x, y), z, a, b, c, min(b, c) * 0.55),
      grain: (x, y, z) => 0.15 * noise3(x * 0.3, y, z, 5, seed),
      paint: (x, y, z, surface) =>
        paint(
          x,
          y,
          z,
          surface,
          smoothstep(-0.2 * b, 0.5 * b, across(x, y)),
          smoothstep(a * 0.6, a, abs(x)),
        ),
    };
  };
}
