import { kernel } from '../cuts/kernel';

export const pumpkinSeed = kernel(
  { colors: [0x4e5c26, 0x94843a], gloss: 0.5, glow: 0.3 },
  [40, 20, 7],
  { taper: 0.4 },
);
