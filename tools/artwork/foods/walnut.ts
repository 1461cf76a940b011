import { abs, bell, max, sin, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { fractal3, noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

/** A walnut half: a clean oval of two wings, each with one long wandering furrow, either side of a keel. */
export function walnut(random: Random): Piece {
  const seed = random(0, 99);
  const length = random(48, 57);
  const pitch = random(5.8, 7.6);
  function furrow(x: number, y: number) {
    const side = abs(y);
    const phase = seed + (y > 0 ? 0.9 : 0);
    const long =
      bell(side - 22 + x * 0.1 - 4.5 * sin(x / pitch + phase) - 3.5 * noise2(x, y, 24, seed), 3.4) *
      smoothstep(46, 30, abs(x));
    const notches =
      bell(sin((x - side * 0.5) / 10.5 + phase + 0.5 * noise2(x, y, 30, seed)), 0.27) *
      smoothstep(27, 36, side);
    return max(long, notches);
  }
  return {
    half: [61, 51, 23],
    shape(x, y, z) {
      const wings = smoothMax(
        ellipsoid(x, y * (1 + x * 0.003), z + 3, length, 45, 22),
        5 + 9 * smoothstep(-28, -56, x) - abs(y + 1.5 * noise2(x, y, 20, seed)),
        8,
      );
      return (
        0.6 *
        smoothMin(
          wings + 6.5 * furrow(x, y) + 2.2 * noise3(x, y, z, 24, seed),
          ellipsoid(x - 8, y, z, length - 12, 5.5, 14),
          2,
        )
      );
    },
    grain: (x, y, z) => 0.25 * noise3(x, y * 0.6, z, 7, seed),
    paint(x, y, z, surface) {
      material(surface, 0xd8a45c, 0.45, 0.28, 0.3);
      mix(
        surface,
        0xa05e24,
        0.3 + 0.55 * fractal3(x, y, z, 28, seed) + smoothstep(10, -4, z) * 0.45,
      );
      mix(
        surface,
        0x62300e,
        0.65 * furrow(x, y) + 0.25 * bell(noise3(x, y * 0.5, z, 15, seed + 3), 0.1),
      );
    },
  };
}

export function choppedWalnut(random: Random): Piece {
  const r = 4 + 11 * random() ** 1.5;
  const seed = random(0, 99);
  const cut = (x: number, y: number) => max(x - r * 0.8, y - r * 0.55 - x * 0.3);
  return {
    half: [r * 1.7, r * 1.2, r],
    shape: (x, y, z) =>
      0.8 *
      max(
        ellipsoid(x, y, z, r * 1.5, r, r * 0.75) + r * 0.14 * noise3(x, y, z, r, seed),
        cut(x, y),
      ),
    paint(x, y, z, surface) {
      material(surface, 0xcc964e, 0.4, 0.3, 0.35);
      mix(surface, 0x985a22, 0.35 + 0.5 * noise3(x, y, z, 9, seed));
      mix(surface, 0xecd6a4, smoothstep(-r * 0.34, -r * 0.2, cut(x, y)));
    },
  };
}
