import { kernel } from '../cuts/kernel';

export const chiaSeed = kernel({ colors: [0x2e2824, 0x8a8070], glow: 0.3 }, [7.5, 5, 4]);
