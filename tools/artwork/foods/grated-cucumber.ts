import { strip } from '../cuts/strip';

export const gratedCucumber = strip(
  { colors: [0xc8dc94, 0x9cc05c], skin: 0x5c8c34 },
  [44, 9, 6],
  0.4,
);
