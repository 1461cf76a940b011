import type { Vessel } from '../dish';
import { inset, rectangle } from '../layout/regions';
import { shoulder, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { FLOOR } from './floor';
import { stoneware, type GlazeName } from './glazes';

/** A long serving plate with a rim 58 high. A `corner` as large as the half-width rounds its ends. */
export function platter(
  at: Point,
  halfSize: Point,
  glaze: GlazeName,
  { turn = 0, corner = halfSize[1] } = {},
): Vessel {
  const paint = stoneware(glaze, 8);
  const body = rectangle(at, halfSize, turn, corner);
  return {
    inside: inset(body, 16),
    draw: (scene) =>
      sheet(scene, at, body.reach, (x, y, surface) => {
        const edge = body.depth(at[0] + x, at[1] + y) + 3 * noise2(x, y, 380);
        if (edge < 0) return false;
        surface.height = 50 + 8 * shoulder(edge, 8) - (58 - FLOOR) * smoothstep(4, 84, edge);
        surface.bump = 0.15 * noise2(x, y, 40);
        paint(x, y, surface, edge);
        return true;
      }),
  };
}
