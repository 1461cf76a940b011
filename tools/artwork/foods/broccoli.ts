import { resized, type Solid } from '../layers/pieces';
import {
  cos,
  min,
  sin,
  smoothMax,
  smoothMin,
  smoothstep,
  sqrt,
  type Vector,
} from '../renderer/math';
import { cells, fractal3, noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { capsule, createSphereUnion } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix, stain } from '../renderer/surface';

/** A floret on its side: a branching stalk, a crown of clusters, and buds on every cluster. */
function floret(random: Random): Piece {
  const seed = random(0, 99);
  const trim = random(44, 62);
  const fork: Vector = [-22, 0, 0];
  const foot: Vector = [-64, random(-8, 8), 0];
  const clusters = Array.from({ length: 17 }, (_, i) => {
    const tilt = 1.42 * sqrt((i + 0.3) / 17);
    const a = i * 2.4 + seed;
    const r = random(43, 52);
    const center: Vector = [
      r * cos(tilt) * 0.85 + 6,
      r * sin(tilt) * cos(a),
      r * sin(tilt) * sin(a) * 0.75,
    ];
    return { center, radius: random(17, 24) };
  });
  const crotch: Vector = [-38, 0, 0];
  const branches = clusters.slice(10);
  const crown = createSphereUnion(clusters);
  const stalk = (x: number, y: number, z: number) => {
    let d = capsule(x, y, z, foot, fork, 14);
    for (const { center } of branches) d = smoothMin(d, capsule(x, y, z, crotch, center, 6.5), 4);
    return smoothMax(d, -x - trim + y * 0.3, 2);
  };
  const bud = (x: number, y: number, z: number) =>
    cells(x - z * 0.45 + seed, y * (1.2 - z * 0.004), 4.6);
  return {
    half: [76, 80, 66],
    shape(x, y, z) {
      let d = crown(x, y, z);
      if (d < 7)
        d =
          0.7 *
          (d + 2.3 * noise3(x, y, z, 13, seed) + 2.8 * min(0.8, bud(x, y, z).distance) ** 2 - 1);
      return x > 24 ? d : min(d, stalk(x, y, z));
    },
    paint(x, y, z, surface) {
      const d = crown(x, y, z);
      if (stalk(x, y, z) < 0.4) {
        material(surface, 0xb8c868, 0.8, 0.18, 0.6);
        mix(surface, 0x709c30, smoothstep(34, 0, d) * 0.8 + 0.2 * noise2(x * 0.15, y, 4, seed));
        return stain(surface, 0xc89048, 0.8 * smoothstep(0, 0.7, fractal3(x, y, z, 30, seed)));
      }
      const b = bud(x, y, z);
      material(surface, 0x3a6a1e, 0.4, 0.3, 0.3);
      mix(
        surface,
        0x8cac3c,
        smoothstep(0.6, 0, b.distance) * (0.2 + 0.55 * b.id) + 0.5 * smoothstep(8, -12, x),
      );
      mix(surface, 0x173c10, 0.6 * smoothstep(0.45, 0.8, b.distance));
      mix(surface, 0x3e2c10, 0.8 * smoothstep(0.2, 0.65, fractal3(x, y, z, 44, seed)));
    },
  };
}

export const broccoli: Solid = (random) => resized(floret, random(1, 1.3))(random);
