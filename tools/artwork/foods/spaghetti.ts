import type { Noodle } from '../layers/nest';
import { smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix, stain } from '../renderer/surface';

export const sesameNoodle: Noodle = {
  radius: 6.4,
  paint(x, y, surface, tone) {
    material(surface, 0xf4c872, 1, 0.13, 0.7);
    mix(surface, 0xa86220, 0.15 + tone * 0.55 + 0.55 * fractal2(x, y, 110));
    stain(surface, 0xb87838, 0.7 * smoothstep(0.25, 0.8, fractal2(x, y, 50, tone * 3)));
    surface.bump = 0.45 * noise2(x, y, 13);
  },
};
