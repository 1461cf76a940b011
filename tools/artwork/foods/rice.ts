import { kernel } from '../cuts/kernel';

export const whiteRice = kernel({ colors: [0xf8f2e2, 0xf0e2c4], glow: 1 }, [36, 8.8, 8]);
