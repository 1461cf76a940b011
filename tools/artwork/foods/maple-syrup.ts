import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { mix, stain } from '../renderer/surface';

/** Clear amber, for a drizzle or a puddle: it only tints what it lies on. */
export const mapleSyrup: Paint = (_x, _y, surface, depth) => {
  stain(surface, 0xf2bc58, 0.7 + 0.3 * smoothstep(0, 6, depth));
  stain(surface, 0xe8bc78, smoothstep(2, 34, depth) * 0.8);
  mix(surface, 0xc07418, 0.25);
  surface.gloss = 1;
  surface.rough = 0.07;
  surface.glow = 0.9;
};
