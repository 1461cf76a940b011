import { kernel } from '../cuts/kernel';
import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

export const redLentil = kernel({ colors: [0xecba58, 0xd8862c] }, [20, 18, 7.6], { vary: 0.25 });
export const greenLentil = kernel(
  { colors: [0x86703e, 0x4c4226], gloss: 0.55, glow: 0.4 },
  [23, 22, 11],
);

export const dal: Paint = (x, y, surface, depth) => {
  material(surface, 0xe4a234, 0.7, 0.14, 0.7);
  mix(surface, 0xce7622, 0.3 + 0.6 * fractal2(x, y, 110));
  mix(
    surface,
    0xbc5814,
    0.7 * smoothstep(70, 20, depth + 25 * fractal2(x, y, 50)) +
      0.35 * smoothstep(0.3, 0.7, fractal2(x, y, 60, 6)),
  );
};
