import { drupelets } from '../cuts/drupelets';
import { kernel } from '../cuts/kernel';
import { sauce } from '../layers/sauces';

export const raspberry = drupelets(0x8e0c22, 0xea3c5a, 76, 0.45);
export const crushedRaspberry = kernel({ colors: [0xd82440, 0xa81028], gloss: 0.9 }, [20, 16, 13], {
  vary: 0.3,
});
export const raspberryJam = sauce(0xc81c3e, 0x980e2a, { gloss: 0.95, texture: 0.3 });
