import { kernel } from '../cuts/kernel';

export const friedRice = kernel(
  { colors: [0xeccc88, 0xc48c40], gloss: 0.6, glow: 0.9 },
  [35, 9.6, 8.5],
);
