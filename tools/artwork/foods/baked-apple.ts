import { wedge } from '../cuts/wedge';
import type { Solid } from '../layers/pieces';
import { hypot, smoothstep } from '../renderer/math';
import { fractal2, noise3 } from '../renderer/noise';
import { stain } from '../renderer/surface';

const plainSlice = wedge(
  { colors: [0xfce6a4, 0xf8d888], skin: 0xb02a1a, gloss: 0.9, glow: 0.8 },
  [215, 66, 22],
);

/** A slice that has softened in the oven and caramelized toward its skin and tips. */
export const bakedAppleSlice: Solid = (random) => {
  const piece = plainSlice(random);
  const [a, b] = piece.half;
  const seed = random(0, 99);
  return {
    ...piece,
    grain: (x, y, z) => 0.9 * noise3(x * 0.6, y, z, 24, seed) + 0.1 * noise3(x, y, z, 5, seed),
    paint(x, y, z, surface) {
      const outward = hypot(x / a, (y + b) / (2 * b)) + 0.28 * fractal2(x * 0.6, y, 44, seed);
      piece.paint(x, y, z, surface);
      stain(surface, 0xf8cc78, smoothstep(0.45, 0.95, outward));
      stain(surface, 0xc88c58, smoothstep(0.8, 1.2, outward));
    },
  };
};
