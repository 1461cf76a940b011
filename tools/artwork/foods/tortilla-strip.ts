import { strip } from '../cuts/strip';
import type { Solid } from '../layers/pieces';
import { stain } from '../renderer/surface';
import { cornTortilla } from './tortilla';

export const tortillaStrip: Solid = (random) => {
  const piece = strip({ colors: [0xf0d48c, 0xdcb060] }, [165, 25, 6], 0.12)(random);
  const offset = random(0, 900);
  return {
    ...piece,
    paint(x, y, _z, surface) {
      cornTortilla(x * 1.6 + offset, y * 1.6, surface, 20);
      stain(surface, 0xffe8a8, 1);
    },
  };
};
