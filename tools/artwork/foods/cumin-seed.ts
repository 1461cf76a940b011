import { kernel } from '../cuts/kernel';

export const cuminSeed = kernel({ colors: [0x7c4c1c, 0x54300e], glow: 0.3 }, [13, 3.6, 3]);
