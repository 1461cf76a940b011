import type { Dish } from '../dish';
import { bulgur } from '../foods/bulgur';
import { chickpea } from '../foods/chickpea';
import { cucumberHalfMoon } from '../foods/cucumber';
import { feta, fetaCrumb } from '../foods/feta';
import { lemonWedge } from '../foods/lemon';
import { choppedMint, mint } from '../foods/mint';
import { oliveOil } from '../foods/olive-oil';
import { cherryTomatoHalf } from '../foods/tomato';
import { pool } from '../layers/masses';
import { heap, place, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset, oval, within } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 508];
const vessel = bowl(center, 425, 'cream');
const section = (degrees: number, distance: number, radius: number, margin: number) =>
  within(disc(polar(center, distance, degrees), radius), inset(vessel.inside, margin));

export default {
  ground: 'lilac',
  cloth: linen([900, 820], 34, { stripe: 'plum' }),
  vessel,
  food: {
    grain: [
      pool(sauce(0xc9a462, 0xc09a58, { gloss: 0.2 }), vessel.inside, {
        level: 60,
        dome: 22,
        lumps: 6,
      }),
      scatter(bulgur, disc(center, 368), 5600, { tumble: 0.6, sink: 3, contact: 0.4 }),
      scatter(choppedMint, disc(center, 350), 110),
    ],
    toppings: [
      heap(chickpea, section(152, 215, 170, 54), [50, 18], { tumble: 1.5, settle: 28 }),
      heap(cucumberHalfMoon, section(248, 215, 150, 96), [14, 8], { sink: 2, settle: 28 }),
      heap(cherryTomatoHalf, section(338, 225, 150, 80), [10], {
        evenness: 30,
        tumble: 0.45,
        follow: 0.2,
        sink: 22,
        settle: 8,
      }),
      place(
        cherryTomatoHalf,
        [
          [700, 385],
          [690, 590],
        ],
        { lean: [2.6, 0], sink: 14, settle: 3, follow: 0 },
      ),
      place(
        cherryTomatoHalf,
        [
          [790, 385],
          [745, 480],
        ],
        { sink: 14, settle: 3, follow: 0 },
      ),
      heap(feta, disc([560, 678], 108), [8, 3], { tumble: 0.45, sink: 6, settle: 20 }),
      place(lemonWedge, [[745, 712]], {
        turn: -49,
        sink: 14,
        tumble: 0.1,
        lean: [-0.25, -0.25],
        follow: 0,
      }),
      slump(vessel.inside, 115, 0.4),
    ],
    garnish: [
      scatter(chickpea, oval([540, 835], [120, 20]), 3, {
        tumble: 1.5,
        settle: 6,
        sink: 6,
        evenness: 3,
      }),
      scatter(fetaCrumb, disc([530, 620], 230), 22, { tumble: 1, settle: 4 }),
      scatter(mint, disc([515, 495], 56), 5, { evenness: 8 }),
      scatter(choppedMint, disc(center, 310), 40, { tumble: 0.5 }),
    ],
  },
  props: [
    sideDish([85, 925], 120, 'cream', (middle, inside) => [
      pool(oliveOil, inside, { level: 46, lumps: 0.4 }),
      scatter(choppedMint, inset(middle, 10), 22),
    ]),
  ],
} satisfies Dish;
