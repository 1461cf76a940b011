import { drupelets } from '../cuts/drupelets';
import type { Paint } from '../layers/masses';
import { mixture, resized, tinted } from '../layers/pieces';
import { smoothstep } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';
import { blueberry } from './blueberry';

/** Mixed berries, simmered until dark and glossy. */
export const stewedBerry = mixture(
  [resized(tinted(blueberry, 0xecb0d0), 0.85), 5],
  [drupelets(0x640820, 0xb81a3a, 58, 0.9), 3],
  [drupelets(0x1c0814, 0x46142e, 60, 0.8), 1.5],
);

/** Crimson where it runs thin, and nearly black where it lies deep. */
export const berryJuice: Paint = (x, y, surface, depth) => {
  material(surface, 0xb42448, 1, 0.07, 0.7);
  mix(surface, 0x620c2c, smoothstep(0, 22, depth) * (0.85 + 0.25 * fractal2(x, y, 60)));
};
