import type { Layer } from '../dish';
import { abs, hypot, shoulder, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { cornTortilla } from './tortilla';

/** A warm tortilla whose sides curl up around a fold that runs toward `turn`. */
export function curledTortilla(at: Point, radius: number, turn: number, base: number): Layer {
  const narrowing = 0.72;
  return (scene) => {
    const seed = scene.random(0, 99);
    sheet(
      scene,
      at,
      radius + 10,
      (x, y, surface) => {
        const depth =
          radius - hypot(x, y / narrowing) + 4 * noise2(x, y, 110, seed) + noise2(x, y, 18, seed);
        if (depth < 0) return false;
        // One side stands taller, so that tacos in a row lean over one another.
        const rise = radius * (y < 0 ? 0.5 : 0.14);
        const side = abs(y) / (radius * narrowing);
        surface.height =
          base + 8 + rise * side ** 2.4 + 5 * shoulder(depth, 6) + 4 * noise2(x, y, 130, seed + 1);
        cornTortilla(x * 0.6 + seed * 40, y * 0.8, surface, depth);
        return true;
      },
      turn,
    );
  };
}
