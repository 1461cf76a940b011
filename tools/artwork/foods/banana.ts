import { abs, atan2, bell, cos, hypot, sin, smoothMax, smoothstep } from '../renderer/math';
import { cells, noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function bananaSlice(random: Random): Piece {
  const r = random(59, 66);
  const seed = random(0, 99);
  const radial = (x: number, y: number) => {
    const angle = atan2(y, x);
    return (
      hypot(x, y * 1.06) *
      (1 + 0.018 * cos(5 * angle + seed) + 0.012 * abs(cos(9 * angle + sin(3 * angle))))
    );
  };
  return {
    half: [r + 3, r + 3, 12],
    shape: (x, y, z) => smoothMax(radial(x, y) - r, abs(z) - 11, 4),
    grain: (x, y, z) => 0.16 * noise3(x, y, z, 4.5, seed) + 0.3 * noise2(x * 0.3, y, 13, seed),
    paint(x, y, z, surface) {
      const t = radial(x, y) / r;
      const angle = atan2(y, x) + 0.12 * noise2(x, y, 16, seed);
      const lobe = 0.33 + 0.11 * cos(3 * angle);
      material(surface, 0xf6dfa0, 0.3, 0.2, 0.7);
      mix(
        surface,
        0xf9e9c0,
        0.7 * bell(t - 0.66, 0.2) * (0.6 + noise2(angle * 60, t * 8, 8, seed)),
      );
      mix(surface, 0xe6c470, 0.8 * smoothstep(lobe + 0.14, lobe - 0.1, t));
      mix(surface, 0xb98f58, 0.7 * bell(sin(1.5 * angle) * t, 0.06) * smoothstep(0.46, 0.2, t));
      const speck = cells(x + seed * 9, y, 7.5);
      mix(
        surface,
        0x4f3220,
        smoothstep(0.4, 0.2, speck.distance) *
          bell(t - 0.22, 0.11) *
          smoothstep(-0.3, 0.4, cos(3 * angle)),
      );
      mix(
        surface,
        0xe2bf6c,
        smoothstep(0.88, 1, t) * (0.65 + 0.3 * noise2(angle * 60, z * 0.2, 4)),
      );
    },
  };
}
