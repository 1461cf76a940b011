import type { Dish } from '../dish';
import { pepperStrip } from '../foods/bell-pepper';
import { chickpea } from '../foods/chickpea';
import { chiliFlake } from '../foods/chili';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { fetaCrumb } from '../foods/feta';
import { firmPoachedEgg } from '../foods/firm-poached-egg';
import { toastStrips } from '../foods/toast-strips';
import { cookedTomato, reducedTomatoSauce } from '../foods/tomato';
import { pool } from '../layers/masses';
import { resized, scatter, tinted } from '../layers/pieces';
import { coat, tideLine } from '../layers/sauces';
import { disc, without } from '../layout/regions';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { skillet } from '../vessels/skillet';

const center: Point = [490, 490];
const vessel = skillet(center, 408, 41);
const eggs: Point[] = [
  [425, 305],
  [675, 432],
  [298, 548],
  [548, 672],
];
const clearOfEggs = (radius: number, gap: number) =>
  without(disc(center, radius), ...eggs.map((at) => disc(at, gap)));

export default {
  ground: 'oat',
  cloth: linen([770, 800], 49, { color: 'sky', stripe: 'cream', halfSize: [260, 560] }),
  vessel,
  food: {
    sauce: [
      pool(reducedTomatoSauce, vessel.inside, { level: 54, lumps: 7, lumpSize: 75 }),
      scatter(cookedTomato, clearOfEggs(340, 112), 40, {
        sink: 13,
        tumble: 0.4,
        contact: 0.4,
        evenness: 3,
      }),
      scatter(resized(pepperStrip, 0.8), clearOfEggs(312, 135), 16, {
        sink: 5,
        contact: 0.5,
        evenness: 5,
        tumble: 0.12,
      }),
      scatter(tinted(chickpea, 0xffd890), clearOfEggs(335, 132), 56, {
        sink: 20,
        tumble: 1.5,
        contact: 0.4,
        evenness: 5,
      }),
      coat(reducedTomatoSauce, vessel.inside, { level: 0.1, film: 0.2 }),
      tideLine(0x5c1c08, vessel.inside),
    ],
    eggs: eggs.map(firmPoachedEgg),
    garnish: [
      scatter(fetaCrumb, clearOfEggs(320, 104), 36, { tumble: 0.6, sink: 3 }),
      scatter(cilantro, disc(center, 36), 2, { evenness: 6 }),
      scatter(cilantro, without(clearOfEggs(290, 130), disc(center, 150)), 4, { evenness: 20 }),
      scatter(choppedCilantro, clearOfEggs(330, 48), 70, { tumble: 0.5 }),
      scatter(chiliFlake, disc(center, 280), 24),
    ],
  },
  props: [toastStrips([100, 910], [175, 88], 41)],
} satisfies Dish;
