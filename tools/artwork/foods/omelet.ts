import type { Paint } from '../layers/masses';
import { outline, type Region } from '../layout/regions';
import { bell, smoothMax, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** Beaten egg set in soft ripples, gold where they touched the pan. */
export const omelet: Paint = (x, y, surface, depth) => {
  const ripple = noise2(x + 22 * noise2(x, y, 70, 3), y + 22 * noise2(x, y, 70, 5), 105);
  const crease = bell(ripple, 0.14) * smoothstep(-0.3, 0.5, noise2(x, y, 120, 8));
  const heat =
    0.46 +
    0.3 * noise2(x, y, 190, 2) +
    0.36 * fractal2(x, y, 28) -
    0.4 * crease +
    0.3 * smoothstep(10, 0, depth);
  material(surface, 0xf9cf48, 0.45, 0.24, 0.85);
  mix(surface, 0xfce896, 0.3 + 0.5 * fractal2(x, y, 50, 4));
  mix(surface, 0xe8a42c, 0.85 * smoothstep(0.3, 0.7, heat));
  mix(surface, 0xbc6c1c, 0.7 * smoothstep(0.6, 1.05, heat));
  surface.height += 1.2 * fractal2(x, y, 36) - 3.5 * crease;
  surface.bump = 0.15 * noise2(x, y, 7);
};

/** The half moon of a folded omelet. At a `turn` of 0 the fold is on top and it opens downward. */
export function halfMoon(at: Point, [halfLength, width]: Point, turn: number): Region {
  return outline(at, halfLength + 40, turn, (x, y) => {
    const frill = 9 * fractal2(x, y, 70, width);
    return -smoothMax(
      ellipsoid(x, y, 0.1, halfLength, width, width) + frill,
      x * x * 0.00016 - y - 20 + 4 * noise2(x, y, 170),
      50,
    );
  });
}
