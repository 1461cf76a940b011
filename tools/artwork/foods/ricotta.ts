import { sauce } from '../layers/sauces';

export const ricotta = sauce(0xfcf8ec, 0xf2e8d0, { gloss: 0.25, texture: 0.9 });
