import { coin } from '../cuts/coin';

/** Sliced across the clove and fried. Longer slices would be taken for almonds. */
export const friedGarlic = coin(
  { colors: [0xfae6a8, 0xf2cc74], skin: 0xc07c2c, roast: 0.3, gloss: 0.8 },
  34,
  5,
  1.05,
);
