import type { Dish } from '../dish';
import { blackPepper } from '../foods/black-pepper';
import { kale } from '../foods/kale';
import { lemonWedge, lemonZest } from '../foods/lemon';
import { mushroomSlice } from '../foods/mushroom';
import { penne } from '../foods/penne';
import { whiteBean } from '../foods/white-bean';
import { pool } from '../layers/masses';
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
const searedMushroom = tinted(resized(mushroomSlice, 1.1), 0xe4cc9c);
const beanCream = sauce(0xf4e6c4, 0xe6cea0, { texture: 0.2 });

export default {
  ground: 'terracotta',
  cloth: linen([930, 760], 20, { stripe: 'sage' }),
  vessel,
  food: {
    pasta: [
      pool(beanCream, vessel.inside, { level: 60, lumps: 0.5 }),
      tideLine(0xc8b484, vessel.inside),
      scatter(goldenPenne, disc(center, 328), 76, { evenness: 10, sink: 10, contact: 0.5 }),
      scatter(whiteBean, disc(center, 340), 24, { evenness: 6, settle: 5, sink: 8 }),
      coat(beanCream, vessel.inside, { level: -2, film: 0.15 }),
      scatter(kale, disc(center, 330), 18, { evenness: 10, sink: 2 }),
      scatter(searedMushroom, disc(center, 325), 12, { evenness: 20, sink: 4 }),
      scatter(goldenPenne, disc(center, 305), 36, { evenness: 12, settle: 8, sink: 12 }),
      slump(vessel.inside, 96, 0.6),
      scatter(whiteBean, disc(center, 315), 22, { evenness: 6, settle: 5, sink: 8 }),
      coat(beanCream, ragged(disc(center, 320), 50), { level: -1, film: 0.12 }),
    ],
    toppings: [
      scatter(kale, disc(center, 270), 8, { evenness: 14, sink: 2, contact: 0.8 }),
      scatter(searedMushroom, disc(center, 285), 14, {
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
    sideDish([75, 85], 112, 'cream', (middle) => [
      place(resized(lemonWedge, 0.85), [middle.center], { turn: 140, tumble: 0.05, follow: 0 }),
    ]),
  ],
} satisfies Dish;
