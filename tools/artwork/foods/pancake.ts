import type { Layer } from '../dish';
import { slab, type Paint } from '../layers/masses';
import { disc, ragged } from '../layout/regions';
import { bell, smoothstep, type Point } from '../renderer/math';
import { cells, fractal2, noise2 } from '../renderer/noise';
import { material, mix, type Surface } from '../renderer/surface';

/** Berries that burst in the batter and stained it. */
function bakeInBerries(x: number, y: number, surface: Surface, cover: number) {
  const { distance, id } = cells(x + 3 * noise2(x, y, 30), y + 3 * noise2(x, y, 30, 1), 92);
  if (id < 0.25) return;
  const t = distance / (0.15 + 0.08 * id) + 2 * (1 - cover);
  mix(surface, 0xf0d08c, 0.75 * smoothstep(1.9, 1.3, t));
  mix(surface, 0x7c3060, 0.9 * smoothstep(1.35, 0.95, t + 0.15 * noise2(x, y, 16)));
  mix(surface, 0x2a1e44, smoothstep(1, 0.8, t));
  surface.height += 6 * smoothstep(1, 0.1, t) - 4 * smoothstep(1.6, 0.9, t);
  surface.gloss += 0.6 * smoothstep(1.1, 0.9, t);
  surface.rough -= 0.25 * smoothstep(1.1, 0.9, t);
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
        0.22 * fractal2(x, y, 110) +
        0.13 * fractal2(x, y, 17) -
        0.15 * pore);
    material(surface, 0xf6dea2, 0.22, 0.42, 0.6);
    mix(surface, 0xe6a844, smoothstep(0, 0.5, heat));
    mix(surface, 0xb0621c, smoothstep(0.42, 1.05, heat));
    surface.height += 8 * smoothstep(0, 140, depth) - pore * (1.6 - 1.2 * face);
    surface.bump = 0.25 * fractal2(x, y, 9);
    bakeInBerries(x, y, surface, smoothstep(14, 34, depth));
  };
}

/** A blueberry pancake whose top is about `level` above the table. */
export function pancake(at: Point, radius: number, level: number): Layer {
  return slab(griddled(at), ragged(disc(at, radius), 9, 150), {
    base: 0,
    thickness: level,
    round: 24,
    lumps: 2,
    lumpSize: 110,
  });
}
