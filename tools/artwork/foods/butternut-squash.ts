import { wedge } from '../cuts/wedge';

export const roastedSquash = wedge(
  { colors: [0xfaa424, 0xf28818], roast: 0.62, gloss: 0.6 },
  [215, 66, 38],
);
