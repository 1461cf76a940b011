import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { mix, stain } from '../renderer/surface';

/** Clear amber, for a drizzle or a puddle: it only tints what it lies on. */
export const mapleSyrup: Paint = (_x, _y, surface, depth) => {
  stain(surface, 0xeeb050, 0.6 + 0.4 * smoothstep(0, 8, depth));
  mix(surface, 0xa8540e, 0.45 * smoothstep(0, 26, depth));
  surface.gloss = 1;
  surface.rough = 0.07;
  surface.glow = 0.9;
};
