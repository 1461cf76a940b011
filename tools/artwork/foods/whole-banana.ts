import type { Solid } from '../layers/pieces';
import { abs, atan2, bell, hypot, sin, smoothMax, smoothstep } from '../renderer/math';
import { cells, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

const CURVE_RADIUS = 300;

/** Unpeeled and lying on its side. It bows toward -y, with its stalk at the +x end. */
export const wholeBanana: Solid = (random) => {
  const seed = random(0, 99);
  const along = (x: number, y: number) => atan2(x, CURVE_RADIUS - 40 - y) * CURVE_RADIUS;
  const across = (x: number, y: number) => hypot(x, CURVE_RADIUS - 40 - y) - CURVE_RADIUS;
  const offRidge = (x: number, y: number, z: number) =>
    abs(sin(2.5 * atan2(z, across(x, y)) + 1.5));
  return {
    half: [260, 110, 60],
    shape(x, y, z) {
      const t = along(x, y);
      const girth = smoothMax(12, 56 * (1 - ((t + 35) / 250) ** 4), 14);
      const peel = hypot(across(x, y), z) * (1 + 0.08 * offRidge(x, y, z)) - girth;
      return 0.75 * smoothMax(peel, abs(t - 5) - 270, 6);
    },
    paint(x, y, z, surface) {
      const toEnd = 270 - abs(along(x, y) - 5) + 4 * noise2(x, y, 14, seed);
      const freckle = cells(x, y, 15);
      material(surface, 0xf8d23c, 0.25, 0.4, 0.4);
      mix(surface, 0xa8b038, 0.8 * smoothstep(110, 30, toEnd));
      mix(surface, 0xa87420, bell(offRidge(x, y, z), 0.12) * (0.35 + 0.4 * noise2(x, y, 60, seed)));
      mix(
        surface,
        0x7c4c1c,
        0.6 * smoothstep(0.04, -0.04, freckle.distance - 0.14 * freckle.id ** 5) * freckle.id,
      );
      mix(surface, 0x40281a, smoothstep(18, 9, toEnd));
    },
  };
};
