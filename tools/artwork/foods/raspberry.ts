import { drupelets } from '../cuts/drupelets';
import { kernel } from '../cuts/kernel';
import { sauce } from '../layers/sauces';

export const raspberry = drupelets(0x8e0c22, 0xe63850, 76, 0.45);
export const crushedRaspberry = kernel({ colors: [0xd82440, 0xa81028], gloss: 0.9 }, [20, 16, 13], {
  vary: 0.3,
});
export const raspberryJam = sauce(0xcc1c38, 0x9c0e26, { gloss: 0.95, texture: 0.7 });
