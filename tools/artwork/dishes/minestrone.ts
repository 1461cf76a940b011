import type { Dish } from '../dish';
import { dicedCarrot } from '../foods/carrot';
import { slicedCelery } from '../foods/celery';
import { gratedLemon } from '../foods/grated-zest';
import { kale } from '../foods/kale';
import { choppedParsley } from '../foods/parsley';
import { penne } from '../foods/penne';
import { cookedTomato } from '../foods/tomato';
import { whiteBean } from '../foods/white-bean';
import { dicedZucchini } from '../foods/zucchini';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { droplet, floatingOil } from '../layers/oil';
import { resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { disc, inset, oval } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { pot } from '../vessels/pot';

const center: Point = [512, 512];
const vessel = pot(center, 425, 'cobalt', -32);
const broth = sauce(0xac3814, 0xc45a1c, { edge: 0x982c0e, gloss: 0.9, texture: 0.15 });
const crowd = disc(center, 358);
const brothStain = 0xffefcc;

const afloat = { z: 88, tumble: 0.5, follow: 0, evenness: 6 };

export default {
  ground: 'sky',
  cloth: linen([850, 860], 52, { stripe: 'rust' }),
  vessel,
  food: {
    soup: [
      pool(broth, vessel.inside, { level: 86, lumps: 1 }),
      scatter(cookedTomato, crowd, 34, afloat),
      scatter(droplet(floatingOil(0xe08c20, 0xd8741a), 6, 22), crowd, 260),
      scatter(resized(kale, 0.85), inset(crowd, 30), 24, { ...afloat, z: 99, tumble: 0.25 }),
      scatter(tinted(penne, brothStain), inset(crowd, 44), 25, {
        ...afloat,
        z: 92,
        tumble: 0.16,
        evenness: 14,
      }),
      scatter(slicedCelery, crowd, 24, { ...afloat, z: 92 }),
      scatter(tinted(dicedZucchini, 0xf4f0b8), crowd, 24, { ...afloat, tumble: 1 }),
      scatter(tinted(whiteBean, 0xfff0d8), crowd, 50, { ...afloat, z: 93, tumble: 0.3 }),
      scatter(resized(dicedCarrot, 1.15), crowd, 34, { ...afloat, z: 92 }),
      coat(broth, vessel.inside, { level: 0.1, film: 0.07, spread: 4 }),
      tideLine(0xd0661c, vessel.inside),
    ],
    garnish: [
      scatter(choppedParsley, oval([530, 500], [120, 85], -30), 260, { focus: 1, tumble: 0.5 }),
      scatter(gratedLemon, disc([520, 500], 60), 40),
      scatter(choppedParsley, crowd, 70),
    ],
  },
  props: [
    sideDish([85, 90], 112, 'cream', (middle) => [
      bed(choppedParsley, middle, { color: 0x3c5c1c, count: 420, dome: 12 }),
      scatter(gratedLemon, inset(middle, 8), 60),
    ]),
  ],
} satisfies Dish;
