import { atan2, bell, cos, hypot, smoothstep } from '../renderer/math';
import { fractal3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function blueberry(random: Random): Piece {
  const r = random(22, 31);
  const seed = random(0, 99);
  const bloom = random(0.5, 1);
  const wet = random() < 0.3;
  const crown = (x: number, y: number) => hypot(x, y) / (r * (0.28 + 0.04 * cos(5 * atan2(y, x))));
  return {
    half: [r + 1, r + 1, r + 1],
    shape(x, y, z) {
      const d = ellipsoid(x, y, z, r, r, r * 0.86);
      if (z < r * 0.4) return d;
      const c = crown(x, y);
      return (d + 4 * smoothstep(1, 0.55, c) - 1.6 * bell(c - 1.05, 0.25)) * 0.7;
    },
    paint(x, y, z, surface) {
      material(surface, 0x1e1c34, wet ? 0.8 : 0.45, wet ? 0.2 : 0.45, 0.05);
      mix(
        surface,
        0x6a7ca8,
        bloom * (wet ? 0.45 : 0.85) * smoothstep(-0.9, 0.4, fractal3(x, y, z, 28, seed)),
      );
      if (z > 0) mix(surface, 0x1a1224, 0.9 * smoothstep(1.05, 0.75, crown(x, y)));
    },
  };
}
