import type { Dish } from '../dish';
import { arugula } from '../foods/arugula';
import { greenLentil } from '../foods/lentil';
import { choppedParsley, parsley } from '../foods/parsley';
import { roastedCarrot } from '../foods/roasted-carrot';
import { softCheeseCrumb } from '../foods/soft-cheese-crumb';
import { sunflowerSeed } from '../foods/sunflower-seed';
import { bed } from '../layers/bed';
import { place, scatter } from '../layers/pieces';
import { inset, ragged, without } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { platter } from '../vessels/platter';

const center: Point = [512, 512];
const turn = -24;
const vessel = platter(center, [492, 362], 'cream', { turn });
const onPlatter = frame(center, turn);
const salad = inset(vessel.inside, 52);
const carrots: [along: number, across: number, turn: number][] = [
  [-305, 0, 72],
  [-225, 10, 250],
  [-140, -20, 70],
  [-55, 20, 254],
  [35, -15, 68],
  [125, 15, 252],
  [210, -10, 74],
  [295, 5, 250],
];

export default {
  ground: 'olive',
  cloth: linen([760, 900], 62, { halfSize: [240, 720], stripe: 'rust' }),
  vessel,
  food: {
    salad: [
      scatter(arugula, without(inset(salad, 18), inset(salad, 50)), 50, { evenness: 8 }),
      bed(greenLentil, ragged(inset(salad, 16), 20), { color: 0x4a3c20, count: 2000, dome: 20 }),
      scatter(arugula, inset(salad, 36), 40, { evenness: 6 }),
      scatter(greenLentil, inset(salad, 20), 160),
    ],
    carrots: carrots.map(([along, across, heading]) =>
      place(roastedCarrot, [onPlatter(along, across)], {
        turn: heading,
        z: 102,
        tumble: 0.03,
        follow: 0,
      }),
    ),
    garnish: [
      scatter(softCheeseCrumb(30, 52), inset(salad, 50), 24, {
        evenness: 8,
        tumble: 0.6,
        sink: 4,
      }),
      scatter(softCheeseCrumb(10, 26), inset(salad, 30), 26, { tumble: 1 }),
      scatter(sunflowerSeed, inset(salad, 30), 80, { settle: 2 }),
      scatter(choppedParsley, inset(salad, 40), 100),
    ],
  },
  props: [
    sideDish([95, 85], 118, 'cream', (middle) => [
      scatter(parsley, inset(middle, 22), 11, { evenness: 5 }),
    ]),
    fork([640, 945], -22),
  ],
} satisfies Dish;
