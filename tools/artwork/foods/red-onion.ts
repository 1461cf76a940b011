import { wedge } from '../cuts/wedge';
import type { Solid } from '../layers/pieces';
import { abs, hypot, sin, smoothMax, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import type { Piece } from '../renderer/solids';
import { material, mix, stain } from '../renderer/surface';

export function pickledOnion(random: Random): Piece {
  const r = random(42, 62);
  const seed = random(0, 99);
  const radial = (x: number, y: number) => hypot(x, y + r * 0.55) - r + 4 * noise2(x, y, 70, seed);
  return {
    half: [r + 8, r * 0.6 + 6, 9],
    shape: (x, y, z) =>
      0.8 * smoothMax(smoothMax(abs(radial(x, y)) - 4.6, abs(z) - 6.5, 3), -y - r * 0.4, 3),
    paint(x, y, z, surface) {
      material(surface, 0xecb4bc, 0.9, 0.15, 0.9);
      mix(surface, 0xa02c58, smoothstep(-2.5, 3.5, radial(x, y)));
    },
  };
}

const plainWedge = wedge(
  { colors: [0xdcb0b0, 0xc88c9c], skin: 0x5c1838, roast: 0.7, gloss: 0.8 },
  [150, 54, 40],
);

/** A wedge whose cut face shows its layers. */
export const roastedOnion: Solid = (random) => {
  const piece = plainWedge(random);
  const [a, b] = piece.half;
  const seam = (x: number, y: number) =>
    smoothstep(0.1, 1, sin(hypot(x / a, (y + b) / (2 * b)) * 32));
  return {
    ...piece,
    grain: (x, y) => 1.2 * seam(x, y),
    paint(x, y, z, surface) {
      piece.paint(x, y, z, surface);
      stain(surface, 0x9c3c70, 0.2 + 0.8 * seam(x, y));
    },
  };
};
