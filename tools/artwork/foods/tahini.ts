import { sauce } from '../layers/sauces';

export const tahini = sauce(0xf0dfb8, 0xe2c898);
