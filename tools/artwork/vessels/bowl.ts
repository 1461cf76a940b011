import type { Vessel } from '../dish';
import { disc } from '../layout/regions';
import { clamp, hypot, shoulder, sin, smoothMin, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { FLOOR } from './floor';
import { stoneware, type GlazeName } from './glazes';

/** Hand-thrown stoneware. `well` is the share of the radius that is flat. */
export function bowl(
  at: Point,
  radius: number,
  glaze: GlazeName,
  { height = 105, well = 0.4, lip = 8 } = {},
): Vessel {
  const paint = stoneware(glaze, lip);
  return {
    inside: disc(at, radius - 2 * lip),
    draw: (scene) =>
      sheet(scene, at, radius + 8, (x, y, surface) => {
        const r = hypot(x, y) * (1 + 0.007 * noise2(x, y, radius * 0.9, radius));
        const edge = radius - r;
        if (edge < 0) return false;
        const t = clamp((r / (radius - lip) - well) / (1 - well), 0, 1.1);
        const wall = FLOOR + (height + 4 - FLOOR) * (0.55 * t * t + 0.45 * t ** 5);
        surface.height = smoothMin(wall, height, 9) - lip * (1 - shoulder(edge, lip));
        surface.bump =
          0.2 * sin(r / 3.4 + 2 * noise2(x, y, 200)) * smoothstep(0, 0.3, t) +
          0.12 * noise2(x, y, 40);
        paint(x, y, surface, edge);
        return true;
      }),
  };
}
