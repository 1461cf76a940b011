import { resized, tinted, type Solid } from '../layers/pieces';
import { walnut, walnutQuarter } from './walnut';

/** The same nut under a dark, glassy coat of boiled syrup. */
function candied(nut: Solid): Solid {
  return (random) => {
    const piece = tinted(nut, 0xf4d0a4)(random);
    return {
      ...piece,
      grain: undefined,
      paint(x, y, z, surface) {
        piece.paint(x, y, z, surface);
        surface.gloss = 0.9;
        surface.rough = 0.12;
      },
    };
  };
}

export const mapleWalnut = candied(walnut);
export const mapleWalnutPiece = candied(resized(walnutQuarter, 0.6));
