import type { Vessel } from '../dish';
import { disc } from '../layout/regions';
import {
  bell,
  hypot,
  min,
  shoulder,
  smoothMax,
  smoothMin,
  smoothstep,
  type Point,
} from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { box, capsule, ellipsoid } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, mix } from '../renderer/surface';
import { FLOOR } from './floor';

/** Cast iron with a rim 86 high; the handle points toward `turn`. */
export function skillet(at: Point, radius: number, turn: number): Vessel {
  return {
    inside: disc(at, radius - 14),
    draw: (scene) =>
      sheet(
        scene,
        at,
        radius + 420,
        (x, y, surface) => {
          const r = hypot(x, y);
          const edge = radius + 18 * bell(x, 36) - r;
          const handle = capsule(
            x,
            y,
            0,
            [radius, 0, 0],
            [radius + 290, 0, 0],
            36 + 14 * smoothstep(radius + 60, radius + 280, x),
          );
          const tab = box(x + radius, y, 0, 66, 104, 99, 52);
          const holes = min(
            ellipsoid(x - radius - 275, y, 0, 34, 18, 18),
            box(x + radius + 22, y, 0, 15, 58, 99, 15),
          );
          const inside = -smoothMax(smoothMin(-edge, min(handle, tab), 46), -holes, 4);
          if (inside < 0) return false;
          surface.height = 62 + 12 * shoulder(inside, 13) - 5 * smoothstep(16, 34, inside);
          if (edge > 0)
            surface.height = 80 + 6 * shoulder(edge, 6) - (86 - FLOOR) * smoothstep(11, 62, edge);
          surface.bump = 0.08 * noise2(x, y, 4) + 0.2 * noise2(x, y, 22);
          material(surface, 0x2b2726, 0.7, 0.42, 0);
          mix(surface, 0x44332a, 0.5 * smoothstep(0, 0.8, fractal2(x, y, 60)));
          return true;
        },
        turn,
      ),
  };
}
