import { kernel } from '../cuts/kernel';

/** Small and flat, or it would be taken for a pine nut. */
export const sunflowerSeed = kernel(
  { colors: [0xe0c890, 0xb08848], gloss: 0.25, glow: 0.4 },
  [24, 11.5, 4.5],
  {
    taper: 0.55,
  },
);
