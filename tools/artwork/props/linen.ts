import type { Layer } from '../dish';
import { abs, hypot, min, shoulder, smoothstep, sqrt, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { material, mix, shade, type Color } from '../renderer/surface';
import { FLOOR } from '../vessels/floor';

const CLOTHS = {
  cream: 0xf3efe3,
  flax: 0xdccfb2,
  sky: 0x92b4bd,
  slate: 0x6f929e,
  navy: 0x3c5274,
  sage: 0x9ab08c,
  plum: 0x8a7498,
  rust: 0xce8751,
  rose: 0xdcaaa0,
  mustard: 0xd4ae48,
} satisfies Record<string, Color>;

interface LinenOptions {
  color?: keyof typeof CLOTHS;
  stripe?: keyof typeof CLOTHS;
  halfSize?: Point;
}

/** A rumpled napkin. At a `turn` of 0 it runs from top to bottom. */
export function linen(
  at: Point,
  turn: number,
  { color = 'cream', stripe, halfSize = [240, 520] }: LinenOptions = {},
): Layer {
  const [halfWidth, halfLength] = halfSize;
  return (scene) => {
    const seed = scene.random(0, 50);
    sheet(
      scene,
      at,
      hypot(halfWidth, halfLength) + 40,
      (x, y, surface) => {
        const sway = x + 22 * noise2(x * 0.6, y, 560, seed);
        const crease = noise2(sway + x * y * 0.0007, y * 0.13, 130, seed + 1);
        const fold =
          24 * (1 - sqrt(crease * crease + 0.035)) ** 2 * (0.75 + 0.4 * noise2(x, y, 330, seed)) +
          2.2 * noise2(sway, y * 0.2, 40, seed + 2);
        const u = sway + fold * 0.6;
        const v = y + fold * 0.6 + 9 * noise2(x, y, 200, seed + 3);
        const edge = min(halfWidth - abs(u), halfLength - abs(v));
        if (edge < 0) return false;
        const threads = noise2(u, v * 0.09, 3) + noise2(u * 0.09, v, 3, 4);
        const hem = 2.5 * shoulder(edge, 3) + 1.5 * smoothstep(17, 13, edge);
        surface.height = min(FLOOR - 0.5, 4 + fold + hem + 0.7 * fractal2(u, v * 0.6, 34));
        surface.bump = 0.06 * threads;
        material(surface, CLOTHS[color], 0, 1, 0.2);
        const band = halfWidth - abs(u);
        if (stripe)
          mix(
            surface,
            CLOTHS[stripe],
            (smoothstep(8, 6.5, abs(band - 62)) + smoothstep(3, 1.5, abs(abs(band - 62) - 19))) *
              (0.75 + 0.18 * threads),
          );
        shade(surface, 0.9 + 0.04 * threads);
        return true;
      },
      turn,
    );
  };
}
