import { wedge } from '../cuts/wedge';
import type { Solid } from '../layers/pieces';
import { bell, smoothstep } from '../renderer/math';
import { fractal2, noise3 } from '../renderer/noise';
import { mix } from '../renderer/surface';

const plainWedge = wedge({ colors: [0xf8a826, 0xf08e18], gloss: 0.7 }, [225, 76, 50]);

/** A wedge gone soft in the oven and caramelized toward its edges. */
export const roastedSquash: Solid = (random) => {
  const { half, shape, paint } = plainWedge(random);
  const seed = random(0, 99);

  return {
    half: [half[0] + 4, half[1] + 4, half[2] + 4],
    shape: (x, y, z) => 0.85 * (shape(x, y, z) - 2 + 2 * noise3(x, y, z, 44, seed)),
    grain: (x, y, z) => 0.15 * noise3(x, y, z, 7, seed),
    paint(x, y, z, surface) {
      const heat = 0.32 + 0.5 * bell(shape(x, y, 0), 11) + 0.55 * fractal2(x * 0.6, y, 46, seed);
      paint(x, y, z, surface);
      mix(surface, 0xc05c10, 0.8 * smoothstep(0.3, 0.8, heat));
      mix(surface, 0x58240a, 0.9 * smoothstep(0.65, 1.1, heat));
    },
  };
};
