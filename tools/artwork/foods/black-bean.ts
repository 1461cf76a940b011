import { bean } from '../cuts/bean';

export const blackBean = bean({ colors: [0x1e1618, 0x3c2428], gloss: 0.8, glow: 0.3 }, 44, 27, {
  eye: 0xb8a898,
});
