import type { Dish } from '../dish';
import { bakedAppleSlice } from '../foods/baked-apple';
import { cinnamon } from '../foods/cinnamon';
import { toastedOat } from '../foods/granola';
import { oat } from '../foods/oat';
import { heapedYogurt } from '../foods/thick-yogurt';
import { choppedWalnut, walnut } from '../foods/walnut';
import { wholeApple } from '../foods/whole-apple';
import { pool } from '../layers/masses';
import { fan, mixture, place, resized, scatter, tinted } from '../layers/pieces';
import { sauce, tideLine } from '../layers/sauces';
import { brown } from '../layers/stains';
import { line } from '../layout/paths';
import { inset, ragged, rectangle, without } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { bakingDish } from '../vessels/baking-dish';

const center: Point = [512, 515];
const turn = -16;
const vessel = bakingDish(center, [430, 310], 'enamel', { turn, corner: 120 });
const onDish = frame(center, turn);
const custard = sauce(0xe8c480, 0xd0a058, { edge: 0x8c5020, gloss: 0.15, texture: 0.8 });
const fans = [
  line(onDish(-295, -115), onDish(-100, -130)),
  line(onDish(95, -135), onDish(285, -110)),
  line(onDish(-215, 125), onDish(-25, 112)),
  line(onDish(25, 112), onDish(215, 130)),
];
const walnuts = [
  onDish(-325, 165),
  onDish(-318, 55),
  onDish(-5, -175),
  onDish(5, -70),
  onDish(322, 70),
  onDish(318, 180),
];

export default {
  ground: 'sage',
  cloth: linen([330, 720], 58, { stripe: 'rust', halfSize: [260, 560] }),
  vessel,
  food: {
    oats: [
      pool(custard, vessel.inside, { level: 72, dome: 10, lumps: 5 }),
      scatter(
        mixture([tinted(oat, 0xfff8d8), 5], [toastedOat, 1]),
        inset(vessel.inside, 28),
        1100,
        { tumble: 0.3, sink: 3, contact: 0.4 },
      ),
      brown(vessel.inside, 0.22),
      brown(without(inset(vessel.inside, -10), ragged(inset(vessel.inside, 46), 22)), 0.7),
      tideLine(0x9c5820, vessel.inside),
    ],
    apples: fans.flatMap((path) => [
      fan(bakedAppleSlice, path, 5, { lift: 12, tilt: 0.3 }),
      cinnamon(path(0.5), 100),
    ]),
    walnuts: [
      place(resized(tinted(walnut, 0xf0d0ac), 0.85), walnuts, { sink: 2, follow: 0.2 }),
      scatter(resized(choppedWalnut, 1.2), rectangle(center, [340, 22], turn, 10), 22, {
        evenness: 4,
        tumble: 0.6,
        sink: 3,
      }),
    ],
  },
  props: [
    place(wholeApple, [[135, 118]], { tumble: 0, lean: [0.3, 0.25], follow: 0, sink: 50 }),
    sideDish([895, 930], 145, 'rust', (middle) => [heapedYogurt(middle.center, 108)]),
  ],
} satisfies Dish;
