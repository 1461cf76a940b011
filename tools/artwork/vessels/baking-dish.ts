import type { Vessel } from '../dish';
import { inset, rectangle } from '../layout/regions';
import { hypot, shoulder, smoothMin, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { FLOOR } from './floor';
import { stoneware, type GlazeName } from './glazes';

/** Stoneware with a rim 100 high and a tab at each end. A large `corner` makes it oval. */
export function bakingDish(
  at: Point,
  [halfLength, halfWidth]: Point,
  glaze: GlazeName,
  { turn = 0, corner = 90 } = {},
): Vessel {
  const paint = stoneware(glaze, 7);
  return {
    inside: inset(rectangle(at, [halfLength, halfWidth], turn, corner), 22),
    draw: (scene) =>
      sheet(
        scene,
        at,
        hypot(halfLength + 60, halfWidth),
        (x, y, surface) => {
          const edge = 1.5 * noise2(x, y, 300) - box(x, y, 0, halfLength, halfWidth, 1e4, corner);
          const tabs = box(x, y, 0, halfLength + 50, halfWidth * 0.38, 1e4, 44);
          const inside = -smoothMin(-edge, tabs, 30);
          if (inside < 0) return false;
          const thumbRest = 6 * smoothstep(12, 28, inside) * smoothstep(2, -14, edge);
          surface.height =
            90 + 10 * shoulder(inside, 11) - thumbRest - (100 - FLOOR) * smoothstep(16, 64, edge);
          surface.bump = 0.15 * noise2(x, y, 40);
          paint(x, y, surface, inside);
          return true;
        },
        turn,
      ),
  };
}
