import type { Solid } from '../layers/pieces';
import { smoothMax } from '../renderer/math';
import { cucumberHalfMoon } from './cucumber';

/** A quarter of a thick round, with skin on its back and seeds at its point. */
export const cucumberChunk: Solid = (random) => {
  const { half, shape, grain, paint } = cucumberHalfMoon(random);
  const shift = half[0] / 2;
  const stretch = 1.5;
  return {
    half: [shift + 1, half[1], half[2] * stretch],
    shape: (x, y, z) => smoothMax(shape(x + shift, y, z / stretch), -x - shift, 2),
    grain,
    paint: (x, y, z, surface) => paint(x + shift, y, z, surface),
  };
};
