import { slab, type Paint } from '../layers/masses';
import { outline, type Region } from '../layout/regions';
import { bell, smoothMin, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { box, ellipsoid } from '../renderer/shapes';
import { material, mix } from '../renderer/surface';

/** The outline of a slice from a pan loaf: square below, with a crown that overhangs the sides. */
export function sandwichSlice(at: Point, half: number, turn: number): Region {
  return outline(at, half * 1.6, turn, (x, y) => {
    const body = box(x, y - half * 0.2, 0, half * 0.93, half * 0.85, 1e4, half * 0.2);
    const crown = ellipsoid(x, y + half * 0.6, 0.1, half * 1.04, half * 0.5, half * 0.5);
    return (
      4 * noise2(x, y, 150, turn) + 1.5 * fractal2(x, y, 26, turn) - smoothMin(body, crown, 12)
    );
  });
}

const friedCustard: Paint = (x, y, surface, depth) => {
  const lace = fractal2(x + 8 * noise2(x, y, 26), y + 8 * noise2(x, y, 26, 2), 38);
  const heat =
    0.62 +
    0.32 * lace +
    0.26 * noise2(x, y, 150) +
    0.1 * noise2(x, y, 6) -
    0.32 * bell(depth - 26, 14);
  const crust = smoothstep(19, 11, depth + 4 * noise2(x, y, 24));
  material(surface, 0xf6d47c, 0.4, 0.3, 0.6);
  mix(surface, 0xe2a038, smoothstep(0.15, 0.55, heat));
  mix(surface, 0x964a14, smoothstep(0.48, 1, heat));
  mix(surface, 0x9c581e, crust);
  mix(surface, 0x5a2a0e, 0.7 * crust * smoothstep(-0.3, 0.6, fractal2(x, y, 50, 7)));
  surface.height += 5 * smoothstep(20, 130, depth) + 1.3 * lace + 2 * crust;
  surface.bump = 0.35 * fractal2(x, y, 9);
};

/** A slice soaked in custard and fried, with its top about `level` above the table. */
export const frenchToast = (slice: Region, level: number) =>
  slab(friedCustard, slice, { base: 0, thickness: level, round: 18 });
