import { kernel } from '../cuts/kernel';
import type { Solid } from '../layers/pieces';
import { bell } from '../renderer/math';
import { mix } from '../renderer/surface';

const plumpGrain = kernel({ colors: [0xf4ebc4, 0xdcc88c], gloss: 0.6, glow: 0.85 }, [30, 18, 15]);

/** A pearl with the line of bran that tells it from rice. */
export const pearlBarley: Solid = (random) => {
  const piece = plumpGrain(random);
  return {
    ...piece,
    grain: (_x, y) => 0.9 * bell(y, 1.8),
    paint(x, y, z, surface) {
      piece.paint(x, y, z, surface);
      if (z > 0) mix(surface, 0xa88444, 0.7 * bell(y, 1.4));
    },
  };
};
