import { bean } from '../cuts/bean';

export const pintoBean = bean({ colors: [0xc8966c, 0xac7450], glow: 0.4 }, 52, 31, {
  mottle: 0x80442c,
});
