import type { Dish } from '../dish';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { lemonWedge } from '../foods/lemon';
import { dal, redLentil } from '../foods/lentil';
import { whiteRice } from '../foods/rice';
import { wiltedSpinach } from '../foods/spinach';
import { cookedTomato } from '../foods/tomato';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { place, resized, scatter } from '../layers/pieces';
import { coat, tideLine } from '../layers/sauces';
import { bleed } from '../layers/stains';
import { disc, inset, oval, ragged, within, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 515];
const vessel = bowl(center, 420, 'slate');
const brim = disc(center, 362);
const rice = within(ragged(oval([365, 385], [275, 168], -45), 14, 90), disc(center, 372));
const lemon: Point = [712, 292];
const openDal = without(disc(center, 325), inset(rice, -24));

export default {
  ground: 'sage',
  cloth: linen([90, 210], 32, { stripe: 'rust' }),
  vessel,
  food: {
    dal: [
      pool(dal, vessel.inside, { level: 72, dome: 6, lumps: 6, lumpSize: 80 }),
      scatter(redLentil, brim, 2200, { tumble: 0.6, sink: 4.6, contact: 0.3 }),
      scatter(resized(cookedTomato, 0.8), openDal, 22, { sink: 14, contact: 0.4, evenness: 3 }),
      coat(dal, vessel.inside, { level: 0.35 }),
      tideLine(0xb86c1a, vessel.inside),
      bleed(0xf0c8a0, [615, 615], 170),
      scatter(wiltedSpinach, without(openDal, disc(lemon, 90)), 21, {
        evenness: 12,
      }),
    ],
    rice: [
      bed(whiteRice, rice, { color: 0xeee4cc, count: 2100, dome: 46 }),
      scatter(whiteRice, within(without(inset(rice, -24), rice), brim), 40, { sink: 3 }),
    ],
    garnish: [
      // The fried garlic and cumin are left out: they would be taken for almonds and ants.
      place(lemonWedge, [lemon], {
        turn: -128,
        sink: 22,
        tumble: 0.05,
        lean: [-0.2, 0.2],
        follow: 0,
      }),
      scatter(cilantro, oval([485, 485], [80, 36], -45), 5, { evenness: 6 }),
      scatter(choppedCilantro, disc([520, 520], 270), 56, { focus: 0.8 }),
    ],
  },
  props: [
    sideDish([935, 100], 118, 'cream', (middle) => [
      scatter(cilantro, inset(middle, 24), 9, { evenness: 5 }),
    ]),
    spoon([92, 800], 45),
  ],
} satisfies Dish;
