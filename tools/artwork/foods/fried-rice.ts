import { kernel } from '../cuts/kernel';

export const friedRice = kernel(
  { colors: [0xf2d79c, 0xcf9c52], gloss: 0.6, glow: 0.9 },
  [35, 9.6, 8.5],
);
