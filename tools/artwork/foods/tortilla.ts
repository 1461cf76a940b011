import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** Speckled corn masa, blistered by the pan. Lay it as a thin slab. */
export const cornTortilla: Paint = (x, y, surface, depth) => {
  const blister = fractal2(x, y, 44, 3) + 0.35 * noise2(x, y, 170, 8);
  material(surface, 0xf0d48c, 0.1, 0.6, 0.45);
  mix(surface, 0xdcb060, 0.3 + 0.4 * fractal2(x, y, 90) + 0.4 * smoothstep(10, 0, depth));
  mix(
    surface,
    0xb8782c,
    0.8 * smoothstep(0.25, 0.65, blister) + 0.4 * smoothstep(0.6, 0.9, noise2(x, y, 3.5)),
  );
  mix(surface, 0x54280e, 0.85 * smoothstep(0.55, 0.9, blister));
  surface.height += 2 * smoothstep(0, 0.8, blister);
  surface.bump = 0.2 * noise2(x, y, 5);
};
