import type { Layer, Vessel } from '../dish';
import { inset, rectangle } from '../layout/regions';
import { abs, bell, hypot, min, shoulder, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, stain } from '../renderer/surface';
import { FLOOR } from './floor';

function parchmentSheet(at: Point, [halfLength, halfWidth]: Point, turn: number): Layer {
  return (scene) =>
    sheet(
      scene,
      at,
      hypot(halfLength, halfWidth) + 8,
      (x, y, surface, under) => {
        const edge =
          min(halfLength - abs(x) + 1.5 * fractal2(x, y, 14), halfWidth - abs(y)) +
          3 * noise2(x, y, 170);
        if (edge < 0) return false;
        const creases = 2.2 * abs(noise2(x, y, 190, 2)) + 1.1 * abs(noise2(x, y, 80, 5));
        surface.height =
          under + 0.5 + creases + 3 * smoothstep(40, 0, edge) * (1 + noise2(x, y, 150));
        material(surface, 0xe6d2ac, 0.15, 0.5, 0.15);
        stain(
          surface,
          0xdcb078,
          0.4 * smoothstep(0.1, 0.8, fractal2(x, y, 130, 3)) +
            0.6 * smoothstep(50, -10, edge + 30 * fractal2(x, y, 120)),
        );
        return true;
      },
      turn,
    );
}

/** A well-used aluminum pan with a rolled rim 58 high. */
export function sheetPan(
  at: Point,
  [halfLength, halfWidth]: Point,
  { turn = 0, parchment = true } = {},
): Vessel {
  const corner = 56;
  return {
    inside: inset(rectangle(at, [halfLength, halfWidth], turn, corner), 44),
    draw(scene) {
      sheet(
        scene,
        at,
        hypot(halfLength, halfWidth),
        (x, y, surface) => {
          const edge = -box(x, y, 0, halfLength, halfWidth, 1e4, corner);
          if (edge < 0) return false;
          surface.height =
            50 + 8 * shoulder(min(edge, 18 - edge), 9) - (50 - FLOOR) * smoothstep(17, 44, edge);
          surface.bump = 0.04 * noise2(x * 0.05, y, 2) + 0.3 * noise2(x, y, 120);
          material(surface, 0xa8a6a0, 0.4, 0.35, 0);
          stain(
            surface,
            0xc8b498,
            0.8 * bell(edge - 34, 20) * (0.6 + fractal2(x, y, 70)) +
              0.4 * smoothstep(0.1, 0.8, fractal2(x, y, 150, 4)),
          );
          surface.metal = 0.5;
          return true;
        },
        turn,
      );
      if (parchment) parchmentSheet(at, [halfLength - 54, halfWidth - 48], turn + 1.5)(scene);
    },
  };
}
