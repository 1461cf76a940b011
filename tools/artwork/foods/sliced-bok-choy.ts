import { strip } from '../cuts/strip';

export const bokChoyStem = strip(
  { colors: [0xe6ecc0, 0xc4d890], skin: 0xa4c468, glow: 0.85 },
  [66, 17, 12],
  0.6,
);
export const bokChoyRibbon = strip(
  { colors: [0x28501a, 0x4c7a28], gloss: 0.6, glow: 0.35 },
  [74, 22, 6],
  0.5,
);
