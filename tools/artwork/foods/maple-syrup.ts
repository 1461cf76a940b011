import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { mix, stain } from '../renderer/surface';

/** Clear amber, for a drizzle or a puddle: it only tints what it lies on. */
export const mapleSyrup: Paint = (_x, _y, surface, depth) => {
  // Over a dark berry the amber would turn olive, so it shows only on what is pale.
  const paleness = smoothstep(0.1, 0.45, surface.r);
  stain(surface, 0xfcc470, paleness);
  mix(surface, 0xa44e06, paleness * (0.2 + 0.52 * smoothstep(0, 30, depth)));
  surface.gloss = 1;
  surface.rough = 0.07;
  surface.glow = 0.9;
};
