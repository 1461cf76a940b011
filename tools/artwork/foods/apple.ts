import { wedge } from '../cuts/wedge';

export const appleSlice = wedge(
  { colors: [0xf8ecc0, 0xf0dc9c], skin: 0xb82a1c, gloss: 0.4, glow: 0.8 },
  [200, 58, 18],
);
