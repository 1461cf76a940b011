import { bell, hypot, smoothMin, smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function chickpea(random: Random): Piece {
  const r = random(20.5, 24.5);
  const seed = random(0, 99);
  const roast = random(0.3, 1);
  return {
    half: [r * 1.35, r + 2, r + 2],
    shape: (x, y, z) =>
      smoothMin(
        ellipsoid(x, y, z, r * 1.04, r * 0.96, r * 0.94),
        hypot(x - r * 1.02, y, z - 4) - 3,
        10,
      ) +
      1.2 * bell(y, 2.2) * smoothstep(-r, r * 0.4, -x + z) +
      0.9 * noise3(x, y, z, 22, seed),
    grain: (x, y, z) => 0.2 * noise3(x, y, z, 6, seed),
    paint(x, y, z, surface) {
      material(surface, 0xe6b666, 0.55, 0.26, 0.4);
      mix(
        surface,
        0xbc6c22,
        roast * smoothstep(-0.5, 0.6, fractal3(x, y, z, 30, seed)) + 0.3 * bell(y, 1.6),
      );
      mix(
        surface,
        0x9a3a12,
        roast *
          smoothstep(0.4, 0.8, noise3(x, y, z, 3.4, seed)) *
          smoothstep(-0.2, 0.5, noise3(x, y, z, 22, seed + 1)),
      );
    },
  };
}
