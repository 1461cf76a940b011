import { fleshPainter, type Flesh } from '../cuts/flesh';
import { mixture, tinted, type Solid } from '../layers/pieces';
import { abs, bell, hypot, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { box, ellipsoid } from '../renderer/shapes';
import { mix } from '../renderer/surface';
import { mushroomSlice } from './mushroom';

/** Seared chestnut brown and glazed with vinegar. */
const BROWNED: Flesh = {
  colors: [0xdcb070, 0xb07838],
  skin: 0x6e3a18,
  roast: 0.78,
  gloss: 0.85,
  glow: 0.4,
};

/** A wedge of cap with its share of the stem. */
const quarter: Solid = (random) => {
  const r = random(48, 60);
  const seed = random(0, 99);
  const paint = fleshPainter(BROWNED, random);
  const cap = (x: number, y: number, z: number) =>
    smoothMax(ellipsoid(x, y, z - r / 2, r, r * 0.8, r), y - r * 0.25, 16) +
    2 * noise3(x, y, z, 34, seed);
  const stem = (x: number, y: number, z: number) =>
    box(x, y - r * 0.3, z - r * 0.4, r * 0.3, r * 0.42, r * 0.34, 10);
  const cut = (x: number, z: number) => z - r / 2 + 0.45 * abs(x);
  return {
    half: [r + 3, r * 0.8 + 3, r / 2 + 3],
    shape: (x, y, z) => 0.8 * smoothMax(smoothMin(cap(x, y, z), stem(x, y, z), 4), cut(x, z), 6),
    grain: (x, y, z) => 0.8 * noise3(x, y * 0.5, z, 15, seed),
    paint(x, y, z, surface) {
      const gills = hypot((abs(x) - r * 0.46) * 0.7, y - r * 0.14);
      paint(
        x,
        y,
        z,
        surface,
        smoothstep(-11, -2, cap(x, y, z)) * smoothstep(0, 4, stem(x, y, z)),
        bell(x, 8) * 0.4,
      );
      mix(surface, 0x38200f, 0.85 * smoothstep(r * 0.16, r * 0.08, gills));
    },
  };
};

/** Quarters, and the flat pieces that tore away from them. */
export const searedMushroom = mixture([quarter, 3], [tinted(mushroomSlice, 0xffecc8), 2]);
