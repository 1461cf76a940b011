import { sauce } from '../layers/sauces';

/** Beaten with yogurt, so it is paler than it comes from the jar. */
export const whippedPeanutButter = sauce(0xd6a05c, 0xc08444, { gloss: 0.5, texture: 0.15 });
