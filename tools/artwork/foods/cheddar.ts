import { strip } from '../cuts/strip';
import { sauce } from '../layers/sauces';

export const gratedCheddar = strip(
  { colors: [0xf6bc48, 0xf8d070], gloss: 0.35, glow: 0.85 },
  [70, 11, 5],
  0.35,
);
export const meltedCheddar = sauce(0xf8cc5c, 0xeea22c, { gloss: 0.8, texture: 0.2 });
