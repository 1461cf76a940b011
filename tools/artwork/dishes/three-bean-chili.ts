import type { Dish } from '../dish';
import { dicedAvocado } from '../foods/avocado';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { greenBean } from '../foods/green-bean';
import { kidneyBean } from '../foods/kidney-bean';
import { limeWedge } from '../foods/lime';
import { stewedPinto } from '../foods/stewed-pinto';
import { cookedTomato } from '../foods/tomato';
import { tortillaStrip } from '../foods/tortilla-strip';
import { yogurtDollop } from '../foods/yogurt';
import { pool } from '../layers/masses';
import { heap, mixture, place, scatter } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { disc, oval } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { pot } from '../vessels/pot';

const center: Point = [512, 512];
const vessel = pot(center, 420, 'forest', -28);
const chili = sauce(0x94300e, 0xb44c16, { edge: 0x6c1c08, texture: 0.7 });

const beans = mixture([kidneyBean, 5], [stewedPinto, 4], [greenBean(46), 2]);
const brim = disc(center, 352);

export default {
  ground: 'butter',
  cloth: linen([150, 170], 48, { color: 'cream', stripe: 'rust' }),
  vessel,
  food: {
    chili: [
      pool(chili, vessel.inside, { level: 98, dome: 8, lumps: 6, lumpSize: 90 }),
      scatter(cookedTomato, brim, 44, { sink: 11, contact: 0.4, evenness: 3 }),
      scatter(beans, brim, 250, { evenness: 14, sink: 9, contact: 0.35, tumble: 0.4 }),
      coat(chili, vessel.inside, { level: 0, film: 0.16 }),
      tideLine(0x8c3410, vessel.inside),
    ],
    toppings: [
      scatter(tortillaStrip, oval([615, 375], [110, 50], 35), 10, {
        evenness: 6,
        tumble: 0.25,
        settle: 3,
      }),
      yogurtDollop([470, 480], 98),
      heap(dicedAvocado, oval([605, 620], [125, 66], -35), [14, 4], { sink: 8 }),
    ],
    garnish: [
      scatter(cilantro, oval([415, 590], [60, 30], 40), 4, { evenness: 8 }),
      scatter(choppedCilantro, disc(center, 300), 70, { focus: 0.7 }),
    ],
  },
  props: [
    sideDish([915, 925], 130, 'cream', () => [
      place(
        limeWedge,
        [
          [893, 890],
          [932, 945],
        ],
        { turn: 145, tumble: 0.1, follow: 0.2 },
      ),
    ]),
  ],
} satisfies Dish;
