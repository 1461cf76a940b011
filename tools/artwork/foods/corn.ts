import { kernel } from '../cuts/kernel';

export const corn = kernel({ colors: [0xf6c832, 0xeea41c], gloss: 0.7 }, [31, 28, 18], {
  taper: 0.4,
});
