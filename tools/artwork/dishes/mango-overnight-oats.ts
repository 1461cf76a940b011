import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { chiaSeed } from '../foods/chia';
import { limeZest } from '../foods/lime';
import { mangoCheek, mangoCube } from '../foods/mango';
import { oat } from '../foods/oat';
import { withChia } from '../foods/soaked-chia';
import { pool } from '../layers/masses';
import { heap, place, resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce, swirl } from '../layers/sauces';
import { disc, inset, oval, within, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { jar } from '../vessels/jar';

const center: Point = [480, 525];
const vessel = jar(center, 410);
const cream = withChia(sauce(0xfcf2da, 0xf4e2b8), 0.25);
const fruit = oval([545, 490], [250, 190], 60);

export default {
  ground: 'lilac',
  cloth: linen([140, 880], -52, { stripe: 'mustard' }),
  vessel,
  food: {
    oats: [
      pool(cream, vessel.inside, { level: 108, dome: 22, lumps: 6, lumpSize: 90 }),
      scatter(tinted(oat, 0xfff4d8), inset(vessel.inside, 22), 480, {
        tumble: 0.35,
        sink: 5,
        contact: 0.4,
        evenness: 3,
      }),
      coat(cream, vessel.inside, { level: 0.5, film: 0.1 }),
      swirl(center, 295, { color: 0xfcc030, halo: 0xfadc88, oil: 0xfff0c8, twist: 5 }),
      scatter(chiaSeed, inset(vessel.inside, 16), 90),
    ],
    mango: [heap(mangoCube, fruit, [42, 14], { tumble: 0.4, sink: 10 })],
    garnish: [
      scatter(
        tinted(slicedAlmond, 0xfff0d4),
        within(without(disc([370, 610], 210), inset(fruit, -30)), disc(center, 305)),
        20,
        { evenness: 6, settle: 4 },
      ),
      scatter(resized(limeZest, 0.75), inset(fruit, -30), 70),
    ],
  },
  props: [
    place(mangoCheek, [[895, 120]], { turn: 40, tumble: 0, follow: 0 }),
    spoon([950, 740], 114),
  ],
} satisfies Dish;
