import type { Vessel } from '../dish';
import { inset, rectangle } from '../layout/regions';
import {
  abs,
  hypot,
  shoulder,
  smoothMax,
  smoothMin,
  smoothstep,
  type Point,
} from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, mix } from '../renderer/surface';
import { FLOOR } from './floor';

const WOODS = {
  maple: [0xdcb67e, 0xb4844c],
  oak: [0xb9854e, 0x86562c],
  walnut: [0x7c5232, 0x4a2c1a],
} as const;

interface BoardOptions {
  turn?: number;
  wood?: keyof typeof WOODS;
  handle?: boolean;

  /** As large as the half-width, it makes a round board. */
  corner?: number;
}

/** A wooden serving board, 36 high; its handle points toward `turn`. */
export function board(
  at: Point,
  [halfLength, halfWidth]: Point,
  { turn = 0, wood = 'oak', handle = true, corner = 60 }: BoardOptions = {},
): Vessel {
  const [pale, dark] = WOODS[wood];
  return {
    inside: inset(rectangle(at, [halfLength, halfWidth], turn, corner), 16),
    draw: (scene) =>
      sheet(
        scene,
        at,
        hypot(halfLength + 230, halfWidth),
        (x, y, surface) => {
          const body = box(x, y, 0, halfLength, halfWidth, 1e4, corner);
          const grip = smoothMax(
            box(x - halfLength - 90, y, 0, 130, 54, 1e4, 52),
            18 - hypot(x - halfLength - 166, y),
            4,
          );
          const edge = 1.5 * noise2(x, y, 260) - (handle ? smoothMin(body, grip, 60) : body);
          if (edge < 0) return false;
          const across = y + 46 * noise2(x * 0.3, y, 260, 3);
          const rings = abs(noise2(x * 0.02, across, 34));
          const pores = noise2(x * 0.05, across, 2.4);
          surface.height = FLOOR + 8 * shoulder(edge, 10);
          surface.bump = 0.07 * pores;
          material(surface, pale, 0.2, 0.45, 0.05);
          mix(
            surface,
            dark,
            0.3 +
              0.3 * noise2(x * 0.08, across, 130, 5) +
              0.32 * smoothstep(0.3, 0, rings) +
              0.14 * pores +
              0.25 * smoothstep(14, 0, edge),
          );
          return true;
        },
        turn,
      ),
  };
}
