import { kernel } from '../cuts/kernel';

export const sunflowerSeed = kernel({ colors: [0xe8d0a0, 0xbc8c4c], glow: 0.5 }, [29, 13, 8], {
  taper: 0.45,
});
