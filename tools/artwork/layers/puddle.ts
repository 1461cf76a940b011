import type { Layer } from '../dish';
import type { Region } from '../layout/regions';
import { smoothHeights } from '../renderer/blur';
import { clamp, hypot, max, shoulder, smoothMax, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import type { Paint } from './masses';

/** A thin liquid lying over food and vessel alike. Its paint starts from the color beneath. */
export function puddle(paint: Paint, region: Region): Layer {
  return (scene) => {
    const smooth = smoothHeights(scene, 3);
    sheet(scene, region.center, region.reach, (dx, dy, surface, under, pixel) => {
      const x = region.center[0] + dx;
      const y = region.center[1] + dy;
      const depth = region.depth(x, y);
      if (depth < 0) return false;
      scene.read(pixel, surface);
      paint(x, y, surface, depth);
      surface.height = under + 0.1 + 2 * shoulder(depth, 6);
      // A broad meniscus and slow ripples catch the window, which is what makes it look wet.
      surface.bump =
        clamp(smooth[pixel]! - under, -1, 1) +
        smoothstep(-10, 20, depth) * (7 + 2.6 * noise2(x, y, 60));
      return true;
    });
  };
}

/** A pool and the runs that flow into it, as one outline. */
export function joined(pool: Region, ...runs: Region[]): Region {
  const [poolX, poolY] = pool.center;
  return {
    center: pool.center,
    reach:
      10 +
      max(
        pool.reach,
        ...runs.map(({ center: [x, y], reach }) => hypot(x - poolX, y - poolY) + reach),
      ),
    depth: (x, y) =>
      runs.reduce((deepest, run) => smoothMax(deepest, run.depth(x, y), 36), pool.depth(x, y)),
  };
}

/** The smooth lobes that a liquid spreads into, reaching up to `amount` beyond a region. */
export function spilled(region: Region, amount: number): Region {
  return {
    center: region.center,
    reach: region.reach + amount,
    depth: (x, y) => region.depth(x, y) + amount * noise2(x, y, amount * 7, region.reach),
  };
}
