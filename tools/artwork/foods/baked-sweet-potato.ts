import { slab, type Paint } from '../layers/masses';
import { outline, type Region } from '../layout/regions';
import { abs, sin, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2, noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** The outline of a half, plump in the middle and drawn out at the ends. */
export function sweetPotatoHalf(at: Point, [halfLength, halfWidth]: Point, turn: number): Region {
  return outline(
    at,
    halfLength + 20,
    turn,
    (x, y) =>
      7 * noise2(x, y, 170, turn) +
      2 * noise2(x, y, 36, turn) -
      ellipsoid(
        x,
        y * (1 + 0.2 * (x / halfLength) ** 2 + (0.16 * x) / halfLength),
        0.1,
        halfLength,
        halfWidth,
        halfWidth,
      ),
  );
}

/** Forked orange flesh inside a wrinkled jacket. */
const fleshInJacket: Paint = (x, y, surface, depth) => {
  const fromSkin = depth - 19 + 7 * fractal2(x, y, 40);
  if (fromSkin < 0) {
    const wrinkle = abs(noise3(x, y, depth * 4, 40));
    material(surface, 0x8c5034, 0.15, 0.55, 0.25);
    mix(surface, 0x48241a, 0.6 * smoothstep(0.3, 0, wrinkle) + 0.4 * fractal2(x, y, 60));
    surface.height += 1.6 * wrinkle;
    return;
  }
  const fluff = fractal2(x, y, 46);
  const tines =
    sin((x + 0.6 * y + 26 * noise2(x, y, 110)) / 2.6) * smoothstep(-0.3, 0.4, noise2(x, y, 80, 5));
  material(surface, 0xf07c18, 0.45, 0.25, 0.7);
  mix(surface, 0xfca434, smoothstep(-0.3, 0.7, fluff));
  mix(surface, 0x8c340c, 0.8 * smoothstep(12, -2, fromSkin + 10 * fractal2(x, y, 34, 3)));
  surface.height += smoothstep(0, 18, fromSkin) * (5 + 5 * fluff + 1.2 * tines) - 3;
};

export const bakedSweetPotato = (half: Region) =>
  slab(fleshInJacket, half, { thickness: 66, round: 34 });
