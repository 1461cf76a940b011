import type { Dish } from '../dish';
import { bananaSlice } from '../foods/banana';
import { cinnamon } from '../foods/cinnamon';
import { mapleSyrup } from '../foods/maple-syrup';
import { mapleWalnut, mapleWalnutPiece } from '../foods/maple-walnut';
import { milk } from '../foods/milk';
import { oat, porridge } from '../foods/oat';
import { pool } from '../layers/masses';
import { fan, heap, resized, scatter } from '../layers/pieces';
import { puddle, spilled } from '../layers/puddle';
import { coat, tideLine } from '../layers/sauces';
import { arc } from '../layout/paths';
import { disc, inset, oval } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [496, 500];
const vessel = bowl(center, 410, 'cobalt');
const nuts = oval([635, 565], [235, 125], -60);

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
      puddle(mapleSyrup, spilled(inset(nuts, 18), 16)),
      scatter(mapleWalnutPiece, inset(nuts, -12), 22, { evenness: 6, sink: 3, tumble: 0.4 }),
      scatter(mapleWalnut, inset(nuts, 22), 9, {
        evenness: 30,
        sink: 6,
        tumble: 0.25,
        follow: 0.3,
      }),
    ],
  },
  props: [
    sideDish([935, 105], 125, 'cream', (middle) => [
      heap(resized(mapleWalnut, 0.85), inset(middle, 18), [5, 1], { settle: 6 }),
    ]),
    spoon([950, 700], 116),
  ],
} satisfies Dish;
