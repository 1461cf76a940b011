import { kernel } from '../cuts/kernel';

export const pea = kernel({ colors: [0x88aa38, 0x648c28], gloss: 0.7, glow: 0.5 }, [32, 30, 29], {
  vary: 0.12,
});
