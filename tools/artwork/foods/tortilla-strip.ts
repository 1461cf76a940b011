import { strip } from '../cuts/strip';
import type { Solid } from '../layers/pieces';
import { abs, smoothstep } from '../renderer/math';
import { mix, stain } from '../renderer/surface';
import { cornTortilla } from './tortilla';

export const tortillaStrip: Solid = (random) => {
  const piece = strip({ colors: [0xf0d48c, 0xdcb060] }, [170, 30, 7], 0.22)(random);
  const offset = random(0, 900);
  return {
    ...piece,
    paint(x, y, _z, surface) {
      cornTortilla(x * 1.4 + offset, y * 1.4, surface, 20);
      stain(surface, 0xfff0c0, 1);
      mix(surface, 0xb06c24, 0.7 * smoothstep(30, 100, abs(x)));
    },
  };
};
