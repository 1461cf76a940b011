import type { Vessel } from '../dish';
import { disc } from '../layout/regions';
import { abs, hypot, shoulder, smoothMin, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, mix, shade } from '../renderer/surface';
import { FLOOR } from './floor';
import { GLAZES, type GlazeName } from './glazes';

/** An enameled casserole with a rim 130 high, a cream lining and two loop handles. */
export function pot(at: Point, radius: number, glaze: GlazeName, turn = 0): Vessel {
  const { color } = GLAZES[glaze];
  return {
    inside: disc(at, radius - 26),
    draw: (scene) =>
      sheet(
        scene,
        at,
        radius + 130,
        (x, y, surface) => {
          const edge = radius - hypot(x, y);
          const beyond = abs(x) - radius;
          const handle = abs(box(beyond + 10, y, 0, 72, 92, 999, 50)) - 15;
          const inside = -smoothMin(-edge, handle, 22);
          if (inside < 0) return false;
          surface.height =
            edge > 0
              ? 120 + 10 * shoulder(edge, 14) - (130 - FLOOR) * smoothstep(22, 72, edge)
              : 100 + 14 * shoulder(inside, 15);
          surface.bump = 0.1 * noise2(x, y, 26);
          material(surface, color, 0.8, 0.1, 0.1);
          mix(surface, 0x2b2726, smoothstep(15, 16.5, edge));
          mix(surface, 0xf0e6d0, smoothstep(21, 22.5, edge));
          shade(surface, 0.96 + 0.04 * fractal2(x, y, 80));
          return true;
        },
        turn,
      ),
  };
}
