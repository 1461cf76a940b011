import { dice } from '../cuts/dice';

export const roastedSweetPotato = dice(
  { colors: [0xf08c28, 0xe2701a], roast: 0.75, gloss: 0.5 },
  58,
);
