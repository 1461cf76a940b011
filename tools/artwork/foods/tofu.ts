import { abs, bell, max, min, smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { box } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function searedTofu(random: Random): Piece {
  const a = random(39, 47);
  const b = random(36, 42);
  const c = random(30, 36);
  const seed = random(0, 99);
  const sear = random(0.8, 1.05);
  return {
    half: [a + 4, b + 4, c + 4],
    shape: (x, y, z) =>
      0.85 *
      (box(x, y, z, a, b, c, 7) +
        1.8 * noise3(x, y, z, 42, seed) +
        0.7 * noise3(x, y, z, 13, seed)),
    grain: (x, y, z) => 0.12 * noise3(x, y, z, 5, seed),
    paint(x, y, z, surface) {
      const toEnd = a - abs(x);
      const toSide = b - abs(y);
      const toTop = c - abs(z);
      const fromEdge =
        toEnd + toSide + toTop - max(toEnd, toSide, toTop) - min(toEnd, toSide, toTop);
      const heat =
        sear * ((toTop < min(toEnd, toSide) ? 0.8 : 0.42) + 0.35 * bell(fromEdge - 4, 7)) +
        0.34 * fractal3(x, y, z, 34, seed) +
        0.12 * noise3(x, y, z, 5, seed);
      material(surface, 0xf6e0a8, 0.6, 0.1, 0.45);
      mix(surface, 0xe6a640, smoothstep(0.05, 0.5, heat));
      mix(surface, 0xb8601a, smoothstep(0.45, 0.9, heat));
      mix(surface, 0x6a2c0c, smoothstep(0.82, 1.25, heat));
    },
  };
}
