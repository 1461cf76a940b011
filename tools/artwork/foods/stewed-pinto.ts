import { bean } from '../cuts/bean';

/** Pintos lose their mottling in the pot; with it, in a red sauce, they would pass for peanuts. */
export const stewedPinto = bean({ colors: [0xc4844c, 0xa86434], gloss: 0.8, glow: 0.4 }, 53, 29, {
  eye: 0x6c3818,
});
