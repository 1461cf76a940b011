import type { Solid } from '../layers/pieces';
import { min, smoothstep, type Vector } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { fleshPainter, type Flesh } from './flesh';

/** A soft, irregular piece of anything cooked down or crushed. */
export function chunk(flesh: Flesh, [length, width, thickness]: Vector): Solid {
  return (random) => {
    const a = length * random(0.36, 0.64);
    const b = width * random(0.4, 0.6);
    const c = thickness / 2;
    const seed = random(0, 99);
    const warp = min(b, c) * 0.3;
    const bend = random(-0.25, 0.25) / a;
    const paint = fleshPainter(flesh, random);
    return {
      half: [a + warp + 1, b + warp + a * 0.3, c + warp + 1],
      shape: (x, y, z) =>
        0.8 *
        (box(x, y + bend * x * x, z, a, b, c, min(b, c) * 0.6) +
          warp * noise3(x, y, z, b * 2.2, seed)),
      grain: (x, y, z) => 0.2 * noise3(x, y, z, 6, seed),
      paint: (x, y, z, surface) =>
        paint(x, y, z, surface, smoothstep(b - 6, b - 3, y + bend * x * x)),
    };
  };
}
