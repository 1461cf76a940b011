import type { Noodle } from '../layers/nest';
import { smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

export const soba: Noodle = {
  radius: 5.2,
  paint(x, y, surface, tone) {
    material(surface, 0xd0b482, 0.8, 0.16, 0.6);
    mix(surface, 0x8a683c, 0.1 + tone * 0.55 + 0.35 * fractal2(x, y, 120));
    mix(surface, 0x54402e, 0.5 * smoothstep(0.6, 0.9, noise2(x, y, 2.6)));
    surface.bump = 0.25 * noise2(x, y, 13);
  },
};
