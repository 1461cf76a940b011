import type { Solid } from '../layers/pieces';
import {
  abs,
  atan2,
  bell,
  cos,
  hypot,
  lerp,
  max,
  min,
  PI,
  shoulder,
  sin,
  smoothMax,
  smoothstep,
  sqrt,
} from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** Half a baby bok choy, seared on its cut face, with its leaves toward `turn`. */
export const bokChoyHalf: Solid = (random) => {
  const seed = random(0, 99);
  const sag = random(-22, 22);
  const across = (x: number, y: number) => y + sag * ((x / 190) ** 2 - 0.5);
  const girth = (x: number) =>
    shoulder(x + 190, 62) * (33 + 27 * bell(x + 120, 80) + 22 * smoothstep(-10, 110, x)) + 0.01;
  /** Zero in the gaps between the stalks, which nest like cups around the heart. */
  const stalkCrown = (x: number, y: number) =>
    lerp(
      1,
      abs(cos((across(x, y) / girth(x)) * 2.5 * PI + 0.4 * noise2(x, y, 80, seed))),
      smoothstep(-172, -140, x + abs(across(x, y)) * 0.3),
    );
  const stalks = (x: number, y: number, z: number) => {
    const parted = smoothstep(-40, 130, x);
    return smoothMax(
      smoothMax(hypot(across(x, y), z * 1.2) - girth(x), -x - 188, 4),
      z - 6 - (4 + 8 * parted) * sqrt(stalkCrown(x, y)) + 20 * parted + max(0, x - 100),
      4,
    );
  };
  const outward = (x: number, y: number) =>
    hypot((x - 88) / 112, across(x, y) / (76 + (x - 88) * 0.2)) + 0.16 * noise2(x, y, 62, seed);
  const veins = (x: number, y: number) =>
    bell(sin(atan2(across(x, y), x + 50) * 11 + 0.6 * noise2(x, y, 50, seed)), 0.2);
  const leaves = (x: number, y: number, z: number) =>
    max(
      (outward(x, y) - 1) * 70,
      abs(z + 2 - 20 * abs(noise2(x * 0.45, y, 56, seed)) + 12 * outward(x, y) ** 2) - 5,
    );
  return {
    half: [220, 105, 34],
    shape: (x, y, z) => 0.7 * (x < -50 ? stalks(x, y, z) : min(stalks(x, y, z), leaves(x, y, z))),
    grain: (x, y) =>
      0.15 * noise2(x * 0.1, y, 4, seed) + smoothstep(0, 60, x) * 0.9 * noise2(x, y, 15, seed),
    paint(x, y, z, surface) {
      if (x > -50 && leaves(x, y, z) < stalks(x, y, z)) {
        material(surface, 0x2a4e18, 0.5, 0.2, 0.35);
        mix(surface, 0x5c862c, 0.4 + 0.5 * fractal2(x, y, 60, seed));
        return mix(surface, 0x9cc064, 0.5 * veins(x, y) * smoothstep(210, 60, x));
      }
      const crown = stalkCrown(x, y);
      const heat = bell(x + 125, 75) * crown * (0.6 + 0.7 * fractal2(x * 0.5, y, 30, seed));
      material(surface, 0xeef0c4, 0.7, 0.15, 0.8);
      mix(surface, 0xa8c868, smoothstep(-150, 10, x) + 0.5 * (across(x, y) / girth(x)) ** 2);
      mix(surface, 0x5c8c30, 0.7 * smoothstep(0.4, 0, crown) + 0.7 * smoothstep(10, 100, x));
      mix(surface, 0xc8943c, 0.8 * smoothstep(0.3, 0.7, heat));
      mix(surface, 0x6a3812, 0.8 * smoothstep(0.6, 1, heat));
    },
  };
};
