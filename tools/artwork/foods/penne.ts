import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { abs, atan2, cos, hypot, sin, smoothMax } from '../renderer/math';
import { shade } from '../renderer/surface';

/** Whole-wheat penne: a ridged tube cut on the slant. */
export const penne: Solid = (random) => {
  const a = random(60, 70);
  const roll = random(-1.2, 1.2);
  const paint = fleshPainter({ colors: [0xe2b870, 0xcc9c56], gloss: 0.5 }, random);
  const ridges = (y: number, z: number) => sin(atan2(z, y) * 16);
  return {
    half: [a + 21, 21, 19],
    shape: (x, y, z) =>
      0.9 *
      smoothMax(
        abs(hypot(y, z * 1.12) - 15.5) - 4,
        0.7 * (abs(x + y * sin(roll) + z * cos(roll)) - a),
        2,
      ),
    grain: (_x, y, z) => 0.4 * ridges(y, z),
    paint(x, y, z, surface) {
      paint(x, y, z, surface);
      shade(surface, 1 - 0.06 * ridges(y, z));
    },
  };
};
