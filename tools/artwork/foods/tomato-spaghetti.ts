import type { Noodle } from '../layers/nest';
import { smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

export const tomatoSpaghetti: Noodle = {
  radius: 6,
  paint(x, y, surface, tone) {
    material(surface, 0xf2b458, 0.9, 0.13, 0.7);
    mix(surface, 0xc84416, 0.48 + tone * 0.35 + 0.55 * fractal2(x, y, 110));
    mix(surface, 0xb02c0e, 0.8 * smoothstep(0.2, 0.6, fractal2(x, y, 36, tone * 3)));
    surface.bump = 0.5 * noise2(x, y, 11);
  },
};
