import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { chiaSeed } from '../foods/chia';
import { gratedLime } from '../foods/grated-zest';
import { mangoCheek, mangoCube } from '../foods/mango';
import { oat } from '../foods/oat';
import { withChia } from '../foods/soaked-chia';
import { pool } from '../layers/masses';
import { heap, place, scatter } from '../layers/pieces';
import { coat, sauce } from '../layers/sauces';
import { bleed } from '../layers/stains';
import { disc, inset, oval, within, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { polar, type Point } from '../renderer/math';
import { jar } from '../vessels/jar';

const center: Point = [480, 525];
const vessel = jar(center, 410);
const cream = withChia(sauce(0xfef6e2, 0xf8eac8), 0.25);
const fruit = oval([545, 490], [268, 200], 60);

export default {
  ground: 'lilac',
  cloth: linen([140, 880], -52, { stripe: 'mustard' }),
  vessel,
  food: {
    oats: [
      pool(cream, vessel.inside, { level: 108, dome: 22, lumps: 6, lumpSize: 90 }),
      scatter(oat, inset(vessel.inside, 22), 760, {
        tumble: 0.35,
        sink: 5,
        contact: 0.4,
        evenness: 3,
      }),
      coat(cream, vessel.inside, { level: 0.5, film: 0.25 }),
      ...[45, 85, 120, 155, 190, 225].map((angle) =>
        bleed(0xffd868, polar(fruit.center, 205, angle), 85),
      ),
      scatter(chiaSeed, inset(vessel.inside, 16), 90),
    ],
    mango: [heap(mangoCube, fruit, [52, 16], { tumble: 0.4, sink: 10 })],
    garnish: [
      scatter(
        slicedAlmond,
        within(without(disc([370, 610], 210), inset(fruit, -30)), disc(center, 305)),
        20,
        { evenness: 6, settle: 4 },
      ),
      scatter(gratedLime, inset(fruit, -30), 130),
    ],
  },
  props: [
    place(mangoCheek, [[895, 120]], { turn: 40, tumble: 0, follow: 0 }),
    spoon([950, 740], 114),
  ],
} satisfies Dish;
