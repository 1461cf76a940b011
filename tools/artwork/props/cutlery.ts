// For each piece, `at` is the middle of its head and the handle points toward `turn`.
import type { Layer } from '../dish';
import { supportHeight } from '../layers/masses';
import { rectangle } from '../layout/regions';
import {
  abs,
  bell,
  clamp,
  hypot,
  max,
  min,
  polar,
  shoulder,
  smoothMax,
  smoothMin,
  smoothstep,
  type Point,
} from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, shade, type Color } from '../renderer/surface';

const METALS = { brass: 0xc9a562, steel: 0xbcbcb8 } satisfies Record<string, Color>;

/** Makes a piece of cutlery from its height above its resting place, which is NaN outside it. */
function utensil(relief: (x: number, y: number) => number) {
  return (at: Point, turn: number, metal: keyof typeof METALS = 'brass'): Layer =>
    (scene) => {
      const base =
        supportHeight(scene, rectangle(polar(at, 190, turn), [300, 18], turn, 10), 1) + 4;
      sheet(
        scene,
        at,
        540,
        (x, y, surface) => {
          if (abs(y) > 64) return false;
          surface.height = base + relief(x, y);
          if (Number.isNaN(surface.height)) return false;
          surface.bump = 0.05 * noise2(x, y, 12);
          material(surface, METALS[metal], 0.5, 0.2, 0);
          shade(surface, 1 + 0.05 * noise2(x * 0.1, y, 2) + 0.07 * fractal2(x, y, 40));
          surface.metal = 0.9;
          return true;
        },
        turn,
      );
    };
}

const handleWidth = (x: number) => 7 + 10 * smoothstep(130, 480, x);
const handle = (x: number, y: number) => hypot(x - clamp(x, 70, 490), y) - handleWidth(x);
const handleCrown = (x: number, y: number) =>
  2.4 * smoothstep(70, 110, x) * (1 - min(1, (y / handleWidth(x)) ** 2));

export const spoon = utensil((x, y) => {
  const egg = y * (1 - x * 0.0022);
  const scoop = hypot(x / 76, egg / 53);
  const inside = -smoothMin(ellipsoid(x, egg, 0.1, 76, 53, 53), handle(x, y), 22);
  if (inside < 0) return NaN;
  return (
    16 - 17 * smoothMax(0, 1 - scoop * scoop, 0.12) + 3 * shoulder(inside, 4) + handleCrown(x, y)
  );
});

export const fork = utensil((x, y) => {
  const head = smoothMax(ellipsoid(max(x, 0), y, 0.1, 72, 38, 38), -x - 104, 6);
  const fromSlot = min(abs(y), abs(abs(y) - 21), abs(abs(y) - 42));
  const slots = hypot(max(x + 4, 0), fromSlot) - 4 - 4 * smoothstep(-30, -110, x);
  const inside = -smoothMax(smoothMin(head, handle(x, y), 26), -slots, 2);
  if (inside < 0) return NaN;
  return 16 - 12 * bell(x, 70) + 3 * shoulder(inside, 4) + handleCrown(x, y);
});

export const knife = utensil((x, y) => {
  const blade = smoothMax(ellipsoid(x - 20, y + 8, 0.1, 150, 46, 46), -y - 12, 8);
  const inside = -smoothMin(blade, handle(x, y), 14);
  if (inside < 0) return NaN;
  const onHandle = smoothstep(130, 190, x);
  return 8 + 0.12 * y * (onHandle - 1) + 2.5 * shoulder(inside, 4) + onHandle * handleCrown(x, y);
});
