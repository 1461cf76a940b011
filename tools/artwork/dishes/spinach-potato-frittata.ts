import type { Dish } from '../dish';
import { blackPepper } from '../foods/black-pepper';
import { feta, fetaCrumb } from '../foods/feta';
import { cutOut, frittataEgg, potatoSlice } from '../foods/frittata';
import { scallion } from '../foods/scallion';
import { wiltedSpinach } from '../foods/spinach';
import { cherryTomatoHalf } from '../foods/tomato';
import { pool } from '../layers/masses';
import { heap, place, resized, scatter, tinted } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { brown } from '../layers/stains';
import { disc, inset, ragged, rectangle, sector, within, without } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { skillet } from '../vessels/skillet';

const center: Point = [520, 520];
const vessel = skillet(center, 412, -140);
const frittata = disc(center, 380);
const served = sector(polar(center, -14, 25), 430, -5, 55);
const knifeCuts = [115, 175, 235, 295].map((degrees) =>
  rectangle(polar(center, 195, degrees), [200, 6], degrees, 5),
);
const remaining = without(inset(frittata, 45), inset(served, -20));

export default {
  ground: 'denim',
  cloth: linen([190, 830], -42, { stripe: 'mustard', halfSize: [260, 560] }),
  vessel,
  food: {
    frittata: [
      pool(frittataEgg, ragged(frittata, 5, 50), { level: 68, dome: 6, lumps: 4, lumpSize: 70 }),
      scatter(potatoSlice, inset(frittata, 70), 19, {
        evenness: 14,
        z: 71,
        tumble: 0.1,
        follow: 0,
      }),
      coat(frittataEgg, frittata, { level: 0.2, film: 0.05, spread: 6 }),
      scatter(wiltedSpinach, inset(frittata, 40), 52, { evenness: 30 }),

      brown(frittata, 0.58),
      brown(without(inset(frittata, -16), ragged(inset(frittata, 26), 14)), 1),
      scatter(resized(blackPepper, 0.7), remaining, 220),
      scatter(tinted(fetaCrumb, 0xfffaec), remaining, 76, { sink: 4, evenness: 6 }),
      scatter(scallion, remaining, 16, { sink: 4, evenness: 3 }),
    ],
    cuts: [...knifeCuts.map((cut) => cutOut(cut, vessel, 5)), cutOut(served, vessel, 24)],
    garnish: [
      heap(cherryTomatoHalf, within(inset(served, 58), disc(center, 335)), [7, 2], {
        tumble: 0.4,
        follow: 0.1,
        sink: 14,
        settle: 4,
        evenness: 30,
      }),
      place(
        cherryTomatoHalf,
        [
          [720, 640],
          [835, 610],
        ],
        { lean: [2.7, 0], sink: 14, follow: 0 },
      ),
    ],
  },
  props: [
    sideDish([940, 85], 135, 'sky', (middle) => [
      heap(feta, inset(middle, 22), [6, 2], { follow: 0.2, sink: 6 }),
      scatter(fetaCrumb, middle, 12),
    ]),
  ],
} satisfies Dish;
