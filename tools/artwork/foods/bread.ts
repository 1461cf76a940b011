import { flake } from '../cuts/flake';
import { slab, type Paint } from '../layers/masses';
import { outline, type Region } from '../layout/regions';
import { max, smoothMax, smoothstep, type Point } from '../renderer/math';
import { cells, fractal2, noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix, stain } from '../renderer/surface';

/** The outline of a slice from a round loaf: domed on one side, flatter on the other. */
export function breadSlice(at: Point, [halfLength, halfWidth]: Point, turn: number): Region {
  const seed = halfLength + turn;
  return outline(at, max(halfLength, halfWidth) + 40, turn, (x, y) => {
    const loaf = ellipsoid(
      x,
      y - halfWidth * 0.28,
      0.1,
      halfLength,
      halfWidth * 1.28,
      halfWidth * 1.28,
    );
    return (
      5 * noise2(x, y, 130, seed) +
      1.8 * fractal2(x, y, 26, seed) -
      smoothMax(loaf, y - halfWidth, 70)
    );
  });
}

export const toastedCrumb: Paint = (x, y, surface, depth) => {
  const crumb = smoothstep(13, 24, depth);
  const big = cells((x + 3 * noise2(x, y, 24)) * 0.75, y + 3 * noise2(x, y, 24, 1), 27);
  const hole = smoothstep(0.04, -0.1, big.distance - 0.46 * big.id ** 1.5) * crumb;
  const small = cells(x * 0.75, y, 8);
  const pore = smoothstep(0.1, -0.15, small.distance - 0.45 * small.id) * crumb;
  surface.height +=
    1.1 * fractal2(x, y, 12) + 2.5 * (1 - crumb) * fractal2(x, y, 18, 3) - 8 * hole - 1.8 * pore;
  const toasted =
    (0.36 + 0.55 * fractal2(x, y, 90) + 0.3 * smoothstep(40, 12, depth)) *
    (1 - 0.3 * max(hole, pore));
  material(surface, 0xe8cc98, 0.15, 0.5, 0.45);
  mix(surface, 0xd49a4a, smoothstep(0.2, 0.7, toasted));
  mix(surface, 0xa05a1e, smoothstep(0.65, 1.2, toasted));
  stain(surface, 0xc89c68, 0.8 * max(hole, pore * 0.7));
  mix(surface, 0x93501c, smoothstep(16, 10, depth + 4 * noise2(x, y, 20)));
  mix(
    surface,
    0x47200c,
    0.85 * smoothstep(14, 5, depth) * smoothstep(-0.3, 0.6, fractal2(x, y, 50, 7)),
  );
};

export const toast = (slice: Region) => slab(toastedCrumb, slice, { thickness: 46, round: 15 });
export const breadcrumb = flake(0xdcb06c, 0x9a5c24, 3, 11);
