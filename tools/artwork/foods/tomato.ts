import { chunk } from '../cuts/chunk';
import { dice } from '../cuts/dice';
import type { Paint } from '../layers/masses';
import {
  abs,
  atan2,
  floor,
  hypot,
  PI,
  sin,
  smoothMax,
  smoothMin,
  smoothstep,
  TAU,
} from '../renderer/math';
import { fractal2, noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix, shade, stain } from '../renderer/surface';

export function cherryTomatoHalf(random: Random): Piece {
  const color = random() < 0.12 ? 0xf0a81c : 0xcf2c16;
  const r = random(42, 50);
  const seed = random(0, 99);
  const chambers = random() < 0.5 ? 1.5 : 1;
  const gel = (x: number, y: number) => {
    const t = hypot(x / 1.12, y) / r;
    return smoothstep(
      0,
      0.06,
      smoothMin(
        smoothMin(0.77 - t, t - 0.2, 0.1),
        (abs(sin(atan2(y, x) * chambers + (chambers > 1 ? PI / 2 : 0))) * t) / chambers - 0.05,
        0.16,
      ) +
        0.03 * noise2(x, y, 14, seed),
    );
  };
  return {
    half: [r * 1.14, r + 1, r / 2 + 2],
    shape: (x, y, z) => smoothMax(ellipsoid(x, y, z - r / 2, r * 1.12, r, r), z - r / 2, 2.5),
    grain: (x, y, z) =>
      z > r / 2 - 1
        ? gel(x, y) * (1.2 + 1.5 * noise2(x, y, 16, seed)) + 0.5 * noise2(x, y, 18, seed)
        : 0,
    paint(x, y, z, surface) {
      material(surface, color, 0.85, 0.08, 0.75);
      if (z < r / 2 - 1) return mix(surface, 0xee5a18, 0.25 + 0.3 * noise3(x, y, z, 60, seed));
      const t = hypot(x / 1.12, y) / r;
      const g = gel(x, y);
      mix(
        surface,
        0xf6844c,
        smoothstep(0.98, 0.84, t) * (0.3 + 0.1 * noise2(x, y, 4)) +
          0.45 * smoothstep(0.35, 0.05, t),
      );
      stain(surface, 0xd2a850, g);
      const slot = (atan2(y, x) / TAU) * 17;
      const id = floor(slot);
      const pip = hypot(
        (slot - id - 0.5) / 0.3,
        (t - 0.5 - 0.12 * noise2(id * 9, 0, 5, seed)) / 0.1,
      );
      mix(
        surface,
        0xecb448,
        (0.5 + 0.5 * noise2(id * 9, 5, 5, seed)) * g * smoothstep(1.15, 0.6, pip),
      );
    },
  };
}

export const dicedTomato = dice(
  { colors: [0xdc3c1c, 0xee6a3c], skin: 0xc82410, gloss: 0.9, glow: 0.8 },
  38,
);
export const cookedTomato = chunk({ colors: [0xb8280e, 0xdc4a1a], gloss: 0.9 }, [46, 33, 20]);

export const tomatoSauce: Paint = (x, y, surface) => {
  material(surface, 0xac2e10, 0.7, 0.12, 0.55);
  mix(surface, 0xca4e16, smoothstep(-0.2, 0.7, fractal2(x, y, 100)));
  mix(surface, 0x8a200a, 0.6 * smoothstep(0.1, 0.7, fractal2(x, y, 56, 4)));
  mix(surface, 0xe07c14, 0.5 * smoothstep(0.3, 0.6, fractal2(x, y, 70, 7)));
  shade(surface, 1 + 0.16 * fractal2(x, y, 13));
  surface.bump = 0.55 * fractal2(x, y, 15);
};

/** The same sauce, cooked dark where it meets the pan. */
export const reducedTomatoSauce: Paint = (x, y, surface, depth) => {
  tomatoSauce(x, y, surface, depth);
  mix(surface, 0x541806, 0.9 * smoothstep(70, 16, depth + 18 * fractal2(x, y, 44)));
};
