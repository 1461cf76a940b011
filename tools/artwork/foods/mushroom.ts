import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import { box, ellipsoid } from '../renderer/shapes';
import { mix } from '../renderer/surface';

/** A browned slice through cap and stem, with dark gills tucked between them. */
export const mushroomSlice: Solid = (random) => {
  const r = random(42, 58);
  const stem = r * random(0.24, 0.32);
  const seed = random(0, 99);
  const paint = fleshPainter(
    { colors: [0xd4b486, 0xac8250], skin: 0x5c3418, roast: 0.62, gloss: 0.7, glow: 0.4 },
    random,
  );
  const dome = (x: number, y: number) =>
    ellipsoid(x, y, 0.1, r, r * 0.78, r * 0.78) + 2 * noise2(x, y, 36, seed);
  const gills = (x: number, y: number) => hypot((abs(x) - stem - r * 0.17) * 0.8, y - r * 0.14);
  function edge(x: number, y: number) {
    const cap = smoothMax(
      smoothMax(dome(x, y), y - r * 0.3, 14),
      r * 0.07 - gills(x, y - r * 0.1),
      4,
    );
    return smoothMin(cap, box(x, y - r * 0.3, 0, stem, r * 0.48, 99, 6), 3);
  }
  return {
    half: [r + 3, r * 0.8 + 3, 11],
    shape: (x, y, z) => 0.85 * smoothMax(edge(x, y), abs(z + 2.5 * noise2(x, y, 60, seed)) - 7, 5),
    grain: (x, y, z) => 0.2 * noise3(x, y * 0.4, z, 6, seed),
    paint(x, y, z, surface) {
      paint(
        x,
        y,
        z,
        surface,
        smoothstep(-9, -3, dome(x, y)) * smoothstep(r * 0.45, r * 0.3, y),
        bell(edge(x, y), 8),
      );
      mix(
        surface,
        0x38200f,
        0.92 * smoothstep(r * 0.25, r * 0.15, gills(x, y)) * smoothstep(stem - 2, stem + 2, abs(x)),
      );
    },
  };
};
