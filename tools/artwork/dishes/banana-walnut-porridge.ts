import type { Dish } from '../dish';
import { bananaSlice } from '../foods/banana';
import { cinnamon } from '../foods/cinnamon';
import { mapleWalnut } from '../foods/maple-walnut';
import { milk } from '../foods/milk';
import { oat, porridge } from '../foods/oat';
import { choppedWalnut } from '../foods/walnut';
import { pool } from '../layers/masses';
import { fan, heap, place, resized, scatter } from '../layers/pieces';
import { coat, tideLine } from '../layers/sauces';
import { bleed } from '../layers/stains';
import { arc } from '../layout/paths';
import { disc, inset, oval, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [496, 500];
const vessel = bowl(center, 410, 'cobalt');
const walnuts: Point[] = [
  [675, 350],
  [745, 450],
  [625, 470],
  [705, 572],
  [575, 590],
  [635, 690],
  [505, 705],
];

export default {
  ground: 'sky',
  cloth: linen([130, 850], -36, { stripe: 'navy' }),
  vessel,
  food: {
    oats: [
      pool(milk, vessel.inside, { level: 72, lumps: 0 }),
      pool(porridge, disc(center, 385), { level: 64, dome: 36, lumps: 9, lumpSize: 80 }),
      scatter(oat, disc(center, 335), 860, { tumble: 0.4, sink: 5, contact: 0.4, evenness: 3 }),
      coat(porridge, disc(center, 360), { level: 0.5, film: 0.15 }),
      tideLine(0xe8dcc4, vessel.inside),
    ],
    banana: [
      fan(bananaSlice, arc(center, 250, 124, 280), 9),
      fan(bananaSlice, arc(center, 138, 140, 276), 5, { lift: 16 }),
      cinnamon([400, 470], 150),
      cinnamon([520, 540], 120),
    ],
    walnuts: [
      ...walnuts.map((at) => bleed(0xf4cc90, at, 88)),
      place(mapleWalnut, walnuts, { sink: 6, tumble: 0.2, follow: 0.2, contact: 0.85 }),
      scatter(
        choppedWalnut,
        without(oval([640, 560], [255, 150], -60), ...walnuts.map((at) => disc(at, 58))),
        34,
        { sink: 4, tumble: 0.7, evenness: 3 },
      ),
    ],
  },
  props: [
    sideDish([935, 105], 125, 'cream', (middle) => [
      heap(resized(choppedWalnut, 1.5), inset(middle, 10), [60, 20], { settle: 6 }),
    ]),
    spoon([950, 700], 116),
  ],
} satisfies Dish;
