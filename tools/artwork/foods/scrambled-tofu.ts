import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { lerp } from '../renderer/math';
import { fractal3 } from '../renderer/noise';
import { box } from '../renderer/shapes';

/** A torn curd of tofu, yellow with turmeric and paler where it broke. */
export const tofuCurd: Solid = (random) => {
  const r = lerp(13, 36, random() ** 1.5);
  const seed = random(0, 99);
  const paint = fleshPainter(
    { colors: [0xf8c028, 0xfce074], gloss: 0.4, glow: 0.9, roast: 0.2 },
    random,
  );
  return {
    half: [r * 1.5, r * 1.2, r],
    shape: (x, y, z) =>
      0.65 *
      (box(x, y, z, r * 1.15, r * 0.85, r * 0.62, r * 0.45) +
        r * 0.3 * fractal3(x, y, z, r * 1.5 + 6, seed)),
    paint: (x, y, z, surface) => paint(x, y, z, surface),
  };
};
