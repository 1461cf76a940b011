import { resized, type Solid } from '../layers/pieces';
import {
  bell,
  cos,
  min,
  sin,
  smoothMax,
  smoothMin,
  smoothstep,
  type Vector,
} from '../renderer/math';
import { cells, fractal3, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { capsule, createSphereUnion } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

/** A roasted floret on its side. A halved one shows its branches on a flat, seared face. */
function floret(random: Random, halved: boolean): Piece {
  const seed = random(0, 99);
  const sear = random(0.95, 1.25);
  const trim = random(42, 52);
  const crotch: Vector = [-34, 0, 0];
  const foot: Vector = [-64, random(-8, 8), 0];
  const cluster = (spread: number, reach: number, z: number) => ({
    center: [reach * cos(spread) * 0.9 - 2, reach * sin(spread), z] satisfies Vector,
    radius: random(17, 23),
  });
  const rim = [-1.45, -0.75, 0, 0.75, 1.45].map((spread) =>
    cluster(spread + random(-0.1, 0.1), random(42, 51), 0),
  );
  const dome = [-1.15, -0.4, 0.4, 1.15].map((spread) =>
    cluster(spread, random(30, 38), halved ? -19 : random(14, 22)),
  );
  const clusters = [...rim, ...dome, cluster(0, 6, halved ? -22 : 22)];
  const crown = createSphereUnion(clusters);
  const stalk = (x: number, y: number, z: number) => {
    let nearest = capsule(x, y, z, foot, crotch, 14);
    for (const { center } of rim)
      nearest = smoothMin(nearest, capsule(x, y, z, crotch, center, 5), 3);
    return smoothMax(nearest, -x - trim + y * 0.3, 2);
  };
  const curd = (x: number, y: number, z: number) =>
    min(0.8, cells(x - z * 0.4 + seed * 9, y, 10).distance) ** 2;
  return {
    half: [72, 78, 50],
    shape(x, y, z) {
      let head = crown(x, y, z);
      if (head < 8) head = 0.7 * (head + 5.5 * curd(x, y, z) - 2.5);
      const whole = smoothMin(head, stalk(x, y, z), 3);
      return halved ? smoothMax(whole, z - 3, 3) : whole;
    },
    grain: (x, y, z) => 0.28 * noise3(x, y, z, 4.5, seed) * smoothstep(4, 0, crown(x, y, z)),
    paint(x, y, z, surface) {
      const head = crown(x, y, z);
      const exposure = halved
        ? 0.2 + 0.3 * bell(head, 8)
        : 0.24 + smoothstep(7, 2, head) * (0.34 - 0.6 * curd(x, y, z));
      const heat =
        sear * (exposure + 0.7 * fractal3(x, y, z, 52, seed) + 0.08 * noise3(x, y, z, 3, seed));
      material(surface, 0xf9edc8, 0.35, 0.3, 0.75);
      mix(surface, 0xeabc5c, smoothstep(0.1, 0.5, heat));
      mix(surface, 0xb46a22, smoothstep(0.42, 0.8, heat));
      mix(surface, 0x58280e, smoothstep(0.72, 1.05, heat));
    },
  };
}

export const roastedCauliflower: Solid = (random) => {
  const halved = random() < 0.15;
  return resized(() => floret(random, halved), random(1.2, 1.42))(random);
};
