import type { Dish } from '../dish';
import { blackPepper } from '../foods/black-pepper';
import { kale } from '../foods/kale';
import { lemonWedge, lemonZest } from '../foods/lemon';
import { mushroomSlice } from '../foods/mushroom';
import { penne } from '../foods/penne';
import { whiteBean } from '../foods/white-bean';
import { pool } from '../layers/masses';
import { matte } from '../layers/matte';
import { place, resized, scatter, slump, tinted } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { disc, ragged } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [500, 512];
const vessel = bowl(center, 432, 'forest');
const goldenPenne = tinted(penne, 0xfff0d0);
const wiltedKale = tinted(kale, 0xf4e8b8);
const searedMushroom = matte(tinted(resized(mushroomSlice, 1.1), 0xf4dcb0));
const beanCream = sauce(0xfaefd0, 0xf0dcac, { texture: 0.2 });

export default {
  ground: 'terracotta',
  cloth: linen([930, 760], 20, { stripe: 'sage' }),
  vessel,
  food: {
    pasta: [
      pool(beanCream, vessel.inside, { level: 55, lumps: 0.5 }),
      tideLine(0xc8b484, vessel.inside),
      scatter(goldenPenne, disc(center, 326), 84, { evenness: 10, sink: 10, contact: 0.5 }),
      scatter(whiteBean, disc(center, 340), 24, { evenness: 6, settle: 5, sink: 8 }),
      coat(beanCream, vessel.inside, { level: -2, film: 0.15 }),
      scatter(goldenPenne, disc(center, 305), 36, { evenness: 12, settle: 8, sink: 12 }),
      slump(vessel.inside, 96, 0.6),
      scatter(whiteBean, disc(center, 315), 22, { evenness: 6, settle: 5, sink: 8 }),
      coat(beanCream, ragged(disc(center, 320), 50), { level: 1, film: 0.14, spread: 9 }),
    ],
    toppings: [
      scatter(wiltedKale, disc(center, 305), 20, { evenness: 14, sink: 0, contact: 0.85 }),
      scatter(goldenPenne, disc(center, 270), 11, { evenness: 12, settle: 8, sink: 14 }),
      scatter(whiteBean, disc(center, 300), 9, { evenness: 6, settle: 5, sink: 10 }),
      scatter(searedMushroom, disc(center, 295), 14, {
        evenness: 22,
        sink: 3,
        tumble: 0.4,
        follow: 0.4,
        contact: 0.9,
      }),
    ],
    garnish: [
      scatter(lemonZest, disc(center, 250), 30),
      scatter(blackPepper, disc(center, 320), 240),
    ],
  },
  props: [
    fork([980, 640], 99),
    sideDish([88, 95], 112, 'cream', (middle) => [
      place(resized(lemonWedge, 0.85), [middle.center], { turn: 140, tumble: 0.05, follow: 0 }),
    ]),
  ],
} satisfies Dish;
