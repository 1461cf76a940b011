import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, sin, smoothMax } from '../renderer/math';
import { noise3 } from '../renderer/noise';

/** A length of pod that swells a little over each seed. */
export function greenBean(length: number, roast = 0): Solid {
  return (random) => {
    const a = length * random(0.4, 0.58);
    const r = random(13, 15.5);
    const sag = a * random(-0.2, 0.2);
    const seed = random(0, 99);
    const paint = fleshPainter(
      { colors: [0x507626, 0x789636], skin: 0x33581a, roast, glow: 0.4 },
      random,
    );
    const across = (x: number, y: number) => y + sag * ((x / a) ** 2 - 0.5);
    return {
      half: [a + r, r + abs(sag) + 2, r + 2],
      shape: (x, y, z) =>
        0.85 *
        smoothMax(
          hypot(across(x, y), z * 1.1) - r - 0.7 * sin(x / 7 + seed),
          abs(x + y * 0.5) - a,
          3,
        ),
      grain: (x, y, z) => 0.25 * noise3(x * 0.3, y, z, 6, seed),
      paint: (x, y, z, surface) => paint(x, y, z, surface, 0.7 * bell(across(x, y) - 4, 1.4)),
    };
  };
}
