import { strip } from '../cuts/strip';

export const slicedCelery = strip(
  { colors: [0xb8c468, 0x9cb050], skin: 0x86a03c },
  [46, 17, 16],
  0.6,
);
