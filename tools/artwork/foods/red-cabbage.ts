import { strip } from '../cuts/strip';

export const redCabbage = strip(
  { colors: [0xd8b4d4, 0x94407e], skin: 0x561a58, glow: 0.45 },
  [120, 12, 9],
  0.55,
);
