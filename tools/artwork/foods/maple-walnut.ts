import { tinted, type Solid } from '../layers/pieces';
import { walnut } from './walnut';

/** A walnut half under a glassy coat of boiled syrup. Keep them apart: heaped, they look like meat. */
export const mapleWalnut: Solid = (random) => {
  const piece = tinted(walnut, 0xffecc8)(random);
  return {
    ...piece,
    paint(x, y, z, surface) {
      piece.paint(x, y, z, surface);
      surface.gloss = 0.8;
      surface.rough = 0.12;
    },
  };
};
