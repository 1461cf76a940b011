import type { Layer } from '../dish';
import { slab, type Paint } from '../layers/masses';
import { disc, ragged } from '../layout/regions';
import { bell, smoothstep, type Point } from '../renderer/math';
import { cells, fractal2, noise2 } from '../renderer/noise';
import { material, mix, type Surface } from '../renderer/surface';

/** Berries that burst in the batter and stained it. */
function bakeInBerries(x: number, y: number, surface: Surface, cover: number) {
  const { distance, id } = cells(x + 3 * noise2(x, y, 44), y + 3 * noise2(x, y, 44, 1), 96);
  if (id < 0.2) return;
  const t = distance / (0.17 + 0.08 * id) + 2 * (1 - cover);
  const skin = smoothstep(1, 0.85, t);
  // An even halo would make each berry an eye.
  mix(surface, 0x74344e, 0.85 * smoothstep(1.4, 0.9, t + 0.35 * noise2(x, y, 34)));
  mix(surface, 0x2e2042, skin);
  mix(surface, 0x505480, 0.6 * skin * smoothstep(-0.5, 0.7, fractal2(x, y, 22)));
  surface.height += 4 * smoothstep(1.05, 0.3, t) - 2.5 * smoothstep(1.4, 0.9, t);
}

/** Griddled gold on its face, and pale where the side rose clear of the pan. */
function griddled(at: Point): Paint {
  return (pictureX, pictureY, surface, depth) => {
    const x = pictureX + at[0] * 3;
    const y = pictureY + at[1] * 3;
    const face = smoothstep(10, 30, depth + 7 * fractal2(x, y, 44));
    const bubble = cells(x, y, 13);
    const pore = smoothstep(0.1, -0.1, bubble.distance - 0.3 * bubble.id ** 2);
    const heat =
      face *
      (0.66 +
        0.2 * bell(depth - 38, 14) +
        0.3 * fractal2(x, y, 110) +
        0.13 * fractal2(x, y, 17) -
        0.15 * pore);
    material(surface, 0xf6dca0, 0.22, 0.42, 0.6);
    mix(surface, 0xe6aa48, smoothstep(0, 0.5, heat));
    mix(surface, 0xac601e, smoothstep(0.42, 1.05, heat));
    surface.height += 8 * smoothstep(0, 140, depth) - pore * (1.6 - 1.2 * face);
    surface.bump = 0.25 * fractal2(x, y, 9);
    bakeInBerries(x, y, surface, smoothstep(14, 34, depth));
  };
}

/** A blueberry pancake whose top is about `level` above the table. */
export function pancake(at: Point, radius: number, level: number): Layer {
  return slab(griddled(at), ragged(disc(at, radius), 8, 240), {
    base: 0,
    thickness: level,
    round: 24,
    lumps: 2,
    lumpSize: 110,
  });
}
