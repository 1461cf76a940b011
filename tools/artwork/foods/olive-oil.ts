import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { material, mix } from '../renderer/surface';

export const oliveOil: Paint = (_x, _y, surface, depth) => {
  material(surface, 0xb8981e, 1, 0.05, 1);
  mix(surface, 0xe2c654, smoothstep(80, 10, depth));
  // The meniscus catches the window.
  surface.bump = 9 * smoothstep(34, -2, depth);
};
