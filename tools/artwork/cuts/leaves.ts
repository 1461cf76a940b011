// Leaves lie over the heap. Of a pose they heed only `turn` and `sink`.
import type { Draped, Food } from '../layers/pieces';
import { disc } from '../layout/regions';
import { spots } from '../layout/spots';
import {
  abs,
  atan2,
  bell,
  clamp,
  cos,
  hypot,
  max,
  radians,
  sin,
  smoothstep,
  sqrt,
} from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { downhill } from '../renderer/solids';
import { material, mix, shade, type Color, type Surface } from '../renderer/surface';

/** Paints a blade in half-lengths from its middle, sets its relief, and returns true inside it. */
type Blade = (u: number, v: number, surface: Surface) => boolean;

/** A thin blade that reaches `size` from its middle. */
export function drapedBlade(size: number, crumple: number, blade: Blade): Draped {
  return {
    lay(scene, at, { turn = scene.random(0, 360), sink = 0 }) {
      const seed = scene.random(0, 99);
      const [slopeX, slopeY] = downhill(scene, ...at, size * 0.6, 0.4);
      const support = spots(scene.random, disc(at, size * 0.8), 24)
        .map(([x, y]) => scene.heightAt(x, y) + slopeX * (x - at[0]) + slopeY * (y - at[1]))
        .sort((a, b) => a - b)[20]!;
      const slopeAlong =
        slopeX * cos(radians(turn)) + slopeY * sin(radians(turn)) + scene.random(-0.12, 0.12);
      const slopeAcross =
        slopeY * cos(radians(turn)) - slopeX * sin(radians(turn)) + scene.random(-0.15, 0.15);
      sheet(
        scene,
        at,
        size * 1.4,
        (x, y, surface) => {
          surface.height = 0;
          if (
            !blade(
              x / size + 0.08 * noise2(x, y, size, seed),
              y / size + 0.1 * noise2(x, y, size, seed + 1),
              surface,
            )
          )
            return false;
          surface.height +=
            support +
            3 +
            size * 0.07 -
            sink -
            slopeAlong * x -
            slopeAcross * y +
            size *
              crumple *
              (noise2(x, y, size * 0.95, seed + 2) + 0.2 * noise2(x, y, size * 0.3, seed));
          shade(surface, 1 + 0.2 * fractal2(x, y, size * 0.7, seed));
          return true;
        },
        turn,
      );
    },
  };
}

/** Three toothed lobes on a stalk. */
export function lobedLeaf(dark: Color, pale: Color, length: number): Food {
  return (random) => {
    const size = length * random(0.44, 0.56);
    const tone = random();
    const spread = random(0.95, 1.2);
    return drapedBlade(size, 0.1, (along, v, surface) => {
      const u = along + 0.35;
      const r = hypot(u, v);
      const angle = atan2(v, u);
      const lobe = clamp(Math.round(angle / spread), -1, 1);
      const offRib = abs(angle - lobe * spread);
      const edge =
        (lobe ? 1.05 : 1.35) *
        (1 - 0.62 * (offRib / 0.55) ** 2.4) *
        (1 - 0.17 * abs(sin(offRib * 15)));
      if (r > edge && !(u < 0.1 && u > -0.6 && abs(v) < 0.035)) return false;
      const vein = max(bell(offRib * r, 0.022), 0.5 * bell(sin((r - offRib * r * 1.6) * 12), 0.25));
      material(surface, dark, 0.4, 0.32, 0.35);
      mix(surface, pale, tone * 0.8);
      mix(surface, 0x9cc662, r > edge ? 0.7 : vein * 0.35);
      surface.height = r > edge ? 0 : size * 0.25 * offRib * r - 0.35 * vein;
      return true;
    });
  };
}

/** A pointed oval with a midrib. `teeth` is the depth of its serration, about 0.1 for mint. */
export function ovalLeaf(
  dark: Color,
  pale: Color,
  length: number,
  { width = 0.55, gloss = 0.45, teeth = 0 } = {},
): Food {
  return (random) => {
    const size = length * random(0.4, 0.58);
    const tone = random();
    return drapedBlade(size, 0.08, (u, v, surface) => {
      const side = abs(v);
      if (
        abs(u) > 1 ||
        side > width * (1 - u * u) ** 0.7 * (1 - 0.28 * u) * (1 - teeth * abs(sin(u * 15)))
      )
        return false;
      const ribs = abs(sin((u - side * 1.1 + (v > 0 ? 0.12 : 0)) * 7.5));
      const vein = max(bell(v, 0.028 - 0.014 * u), 0.5 * bell(ribs, 0.14));
      material(surface, dark, gloss, 0.25, 0.3);
      mix(surface, pale, tone);
      mix(surface, 0xa2c468, vein * 0.5);
      surface.height =
        size *
        (0.022 * sqrt(ribs + 0.05) * smoothstep(0, 0.12, side) + 0.08 * sin((side / width) * 2.5));
      return true;
    });
  };
}
