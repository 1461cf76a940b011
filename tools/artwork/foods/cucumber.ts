import { dice } from '../cuts/dice';
import {
  abs,
  atan2,
  cos,
  floor,
  hypot,
  smoothMax,
  smoothMin,
  smoothstep,
  TAU,
} from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function cucumberHalfMoon(random: Random): Piece {
  const r = random(58, 66);
  const seed = random(0, 99);
  const thick = 11;
  const shift = r / 2 - 3;
  const radial = (x: number, y: number) => hypot(x, y) * (1 + 0.012 * cos(11 * atan2(y, x) + seed));
  return {
    half: [r + 2, r / 2 + 6, thick + 1],
    shape: (x, y, z) =>
      smoothMax(smoothMax(radial(x, y + shift) - r, -y - shift - 5, 2), abs(z) - thick, 2),
    grain: (x, y, z) => 0.09 * noise3(x, y, z, 5, seed) + 0.3 * noise3(x, y, z, 15, seed),
    paint(x, y, z, surface) {
      y += shift;
      const t = radial(x, y) / r;
      const angle = atan2(y, x);
      const gel = smoothstep(0, 0.1, smoothMin(0.6 - t, abs(cos(angle * 1.5)) * t - 0.06, 0.2));
      material(surface, 0xd2e0a2, 0.45, 0.14, 0.75);
      mix(surface, 0xacc078, gel * 0.9);
      const slot = (angle / TAU) * 18;
      mix(
        surface,
        0xf6f6d8,
        gel *
          smoothstep(
            1.2,
            0.7,
            hypot(
              (slot - floor(slot) - 0.5) / 0.26,
              (t - 0.39 - 0.04 * noise2(floor(slot) * 9, 0, 5, seed)) / 0.11,
            ),
          ),
      );
      mix(surface, 0x9cc850, smoothstep(0.72, 0.96, t + 0.03 * noise2(angle * 60, 0, 4)));
      if (t > 0.93) {
        mix(surface, 0x1f4d1a, smoothstep(0.93, 0.955, t));
        mix(surface, 0x5e8f30, smoothstep(0.97, 1, t) * 0.6 * noise2(angle * 60, z * 0.3, 6, seed));
        surface.glow = 0.2;
      }
    },
  };
}

export const dicedCucumber = dice(
  { colors: [0xd8e4a8, 0xb0cc70], skin: 0x27561c, gloss: 0.5, glow: 0.75 },
  42,
);
