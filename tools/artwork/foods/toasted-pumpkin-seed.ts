import { kernel } from '../cuts/kernel';
import type { Solid } from '../layers/pieces';
import { abs, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { mix } from '../renderer/surface';

const seed = kernel({ colors: [0x505e24, 0x8c8434], gloss: 0.35, glow: 0.4 }, [43, 21, 5.5], {
  taper: 0.42,
});

/** Flecked with brown and pale at the rim, which keeps it from looking like a beetle on a smooth soup. */
export const toastedPumpkinSeed: Solid = (random) => {
  const piece = seed(random);
  const flecks = random(0, 99);
  return {
    ...piece,
    paint(x, y, z, surface) {
      piece.paint(x, y, z, surface);
      mix(surface, 0x8c6424, 0.5 * smoothstep(0.1, 0.8, noise2(x * 0.6, y, 16, flecks)));
      mix(surface, 0xc4bc70, 0.5 * smoothstep(1.6, 0.6, abs(z)));
    },
  };
};
