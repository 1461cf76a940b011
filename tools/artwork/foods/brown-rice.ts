import { kernel } from '../cuts/kernel';

export const brownRice = kernel({ colors: [0xeedcb4, 0xcca670], glow: 0.9 }, [30, 10.5, 9]);
