import type { Dish } from '../dish';
import { dicedCarrot } from '../foods/carrot';
import { dicedTofu } from '../foods/diced-tofu';
import { scrambledEgg } from '../foods/egg';
import { friedRice } from '../foods/fried-rice';
import { pea } from '../foods/pea';
import { scallion } from '../foods/scallion';
import { sesame } from '../foods/sesame';
import { bokChoyRibbon, bokChoyStem } from '../foods/sliced-bok-choy';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { heap, mixture, resized, scatter } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset, ragged } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { skillet } from '../vessels/skillet';

const center: Point = [530, 500];
const vessel = skillet(center, 425, 142);
const rice = ragged(disc(center, 368), 10, 90);
const tossed = inset(rice, 34);
const nestled = { evenness: 6, contact: 0.4, tumble: 0.5 };

export default {
  ground: 'teal',
  cloth: linen([900, 900], 48, { stripe: 'mustard' }),
  vessel,
  food: {
    rice: [
      pool(sauce(0xc89c58, 0xb88844), inset(rice, 10), { level: 44 }),
      bed(friedRice, rice, { color: 0xc89c58, count: 4600, dome: 36 }),
    ],
    tossed: [
      scatter(mixture([bokChoyRibbon, 3], [bokChoyStem, 1]), tossed, 44, {
        evenness: 6,
        tumble: 0.2,
      }),
      scatter(resized(dicedCarrot, 0.8), tossed, 64, { ...nestled, sink: 4 }),
      scatter(friedRice, tossed, 260, { settle: 3, sink: 3 }),
      scatter(scrambledEgg, tossed, 30, { ...nestled, sink: 6 }),
      scatter(dicedTofu, tossed, 20, { ...nestled, evenness: 14, sink: 18 }),
      scatter(pea, tossed, 56, { ...nestled, evenness: 3, sink: 11 }),
    ],
    garnish: [
      scatter(scallion, disc(center, 240), 34, { tumble: 0.5, focus: 0.9 }),
      scatter(sesame, disc(center, 240), 130, { focus: 0.8 }),
    ],
  },
  props: [
    sideDish([85, 90], 112, 'cream', (middle) => [heap(scallion, inset(middle, 8), [26, 14])]),
  ],
} satisfies Dish;
