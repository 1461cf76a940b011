import { bean } from '../cuts/bean';

export const kidneyBean = bean({ colors: [0x7c2018, 0x561612], gloss: 0.8, glow: 0.35 }, 66, 33, {
  eye: 0xc8a088,
});
