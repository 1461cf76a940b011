import { chunk } from '../cuts/chunk';

export const choppedJalapeno = chunk(
  { colors: [0x4c8020, 0x74a030], skin: 0x2c5c18, gloss: 0.8 },
  [26, 20, 14],
);
