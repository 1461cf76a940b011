import type { Dish } from '../dish';
import { appleSlice } from '../foods/apple';
import { roastedSquash } from '../foods/butternut-squash';
import { chiliFlake } from '../foods/chili';
import { kale } from '../foods/kale';
import { greenLentil } from '../foods/lentil';
import { roastedOnion } from '../foods/red-onion';
import { toastedPumpkinSeed } from '../foods/toasted-pumpkin-seed';
import { bed } from '../layers/bed';
import { fan, place, resized, scatter, slump } from '../layers/pieces';
import { coat, sauce } from '../layers/sauces';
import { line } from '../layout/paths';
import { disc, inset } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 510];
const vessel = bowl(center, 445, 'white', { height: 72, well: 0.65 });
const salad = disc(center, 350);
const dressing = sauce(0xe8cc9c, 0xd4ac74);
const onTop = { tumble: 0.12, follow: 0.3, sink: 8, contact: 0.9 };
const squash: [at: Point, turn: number][] = [
  [[375, 275], 150],
  [[415, 350], 158],
  [[690, 335], 222],
  [[770, 530], 280],
  [[590, 470], 60],
  [[545, 770], -8],
  [[280, 650], 55],
  [[440, 590], 205],
];

export default {
  ground: 'mustard',
  cloth: linen([120, 860], -48, { color: 'navy', stripe: 'cream' }),
  vessel,
  food: {
    greens: [
      bed(greenLentil, inset(salad, 10), { color: 0x2c3418, count: 700, dome: 16 }),
      scatter(kale, salad, 150, { evenness: 5, tumble: 0.4, sink: 4, contact: 0.5 }),
      slump(vessel.inside, 70, 0.5),
      coat(dressing, inset(salad, 20), { level: -4, film: 0.02 }),
      scatter(greenLentil, inset(salad, 16), 420, { sink: 2 }),
      scatter(resized(kale, 0.85), inset(salad, 10), 20, { evenness: 8, sink: 2 }),
      scatter(greenLentil, inset(salad, -14), 150),
    ],
    apple: [
      fan(appleSlice, line([215, 440], [290, 465]), 3, { lift: 12 }),
      fan(appleSlice, line([730, 700], [665, 640]), 3, { lift: 12 }),
      fan(appleSlice, line([580, 225], [565, 275]), 2, { lift: 12 }),
    ],
    roast: [
      ...squash.map(([at, turn]) => place(roastedSquash, [at], { ...onTop, turn })),
      place(
        roastedOnion,
        [
          [385, 750],
          [680, 470],
          [555, 355],
          [400, 470],
          [540, 660],
        ],
        onTop,
      ),
    ],
    garnish: [
      scatter(toastedPumpkinSeed, salad, 34, { evenness: 3, settle: 3 }),
      scatter(chiliFlake, salad, 50),
    ],
  },
  props: [
    sideDish([945, 85], 115, 'charcoal', (middle) => [
      scatter(toastedPumpkinSeed, middle, 80, { evenness: 3, settle: 4 }),
    ]),
  ],
} satisfies Dish;
