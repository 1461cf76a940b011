import { chunk } from '../cuts/chunk';
import { strip } from '../cuts/strip';
import { together, type Layer } from '../dish';
import { place } from '../layers/pieces';
import { inset, outline, type Region } from '../layout/regions';
import { abs, atan2, bell, polar, shoulder, sin, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, mix } from '../renderer/surface';
import { FLOOR } from '../vessels/floor';

export interface PepperHalf {
  /** The hollow, to be filled. */
  hollow: Region;
  draw: Layer;
}

const HALF_LENGTH = 146;
const HALF_WIDTH = 121;

const stem = strip(
  { colors: [0x5c6c26, 0x7c8034], skin: 0x3c5a1c, roast: 0.3, glow: 0.35 },
  [62, 25, 22],
  0.4,
);
const calyx = chunk({ colors: [0x4c5c20, 0x64742c], glow: 0.35 }, [62, 24, 20]);

/** A roasted half, cut side up, with its stem toward `turn`. */
export function pepperHalf(at: Point, turn: number): PepperHalf {
  const seed = at[0] + turn;
  const body = outline(at, HALF_LENGTH + 50, turn, (x, y) => {
    const taper = 1 - (0.13 * x) / HALF_LENGTH;
    const clefts = x > 0 ? 20 * bell(y, 34) : 10 * bell(y + 14 * sin(seed), 20);
    return (
      8 * noise2(x, y, 130, seed) +
      1.6 * noise2(x, y, 34, seed) -
      box(x, y * taper, 0, HALF_LENGTH, HALF_WIDTH, 1e4, 96) -
      clefts * smoothstep(40, 110, abs(x))
    );
  });
  const shell: Layer = (scene) =>
    sheet(scene, at, body.reach, (x, y, surface) => {
      const depth = body.depth(at[0] + x, at[1] + y);
      if (depth < 0) return false;
      const onCut = smoothstep(14, 18, depth);
      surface.height =
        FLOOR +
        30 +
        34 * shoulder(depth, 22) -
        24 * smoothstep(27, 44, depth) +
        4 * noise2(x, y, 90, seed);
      surface.bump =
        1.1 * (1 - onCut) * noise2(atan2(y, x) * 120, depth * 2, 16, seed) + 0.15 * noise2(x, y, 6);
      material(surface, 0xb4200e, 0.8, 0.12, 0.6);
      mix(surface, 0x7c140a, 0.3 + 0.7 * fractal2(x, y, 70, seed + 1));
      mix(surface, 0xdc4c1c, onCut * (0.7 + 0.4 * fractal2(x, y, 20, seed)));
      mix(
        surface,
        0x34120a,
        0.98 * bell(depth - 15, 9) * smoothstep(0, 0.45, fractal2(x, y, 70, seed)),
      );
      return true;
    });
  const level = { z: FLOOR + 58, tumble: 0.05, follow: 0 };
  return {
    hollow: inset(body, 29),
    draw: together(
      shell,
      place(calyx, [polar(at, HALF_LENGTH - 24, turn)], { ...level, turn: turn + 90 }),
      place(stem, [polar(at, HALF_LENGTH + 4, turn)], { ...level, turn }),
    ),
  };
}
