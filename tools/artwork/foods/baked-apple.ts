import { wedge } from '../cuts/wedge';

export const bakedAppleSlice = wedge(
  { colors: [0xfce8a8, 0xf6d484], skin: 0xc0241a, roast: 0.36, gloss: 0.85, glow: 0.8 },
  [215, 64, 20],
);
