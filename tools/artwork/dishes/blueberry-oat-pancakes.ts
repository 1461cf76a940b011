import type { Dish } from '../dish';
import { blueberry } from '../foods/blueberry';
import { mapleSyrup } from '../foods/maple-syrup';
import { pancake } from '../foods/pancake';
import { heapedYogurt } from '../foods/thick-yogurt';
import { heap, scatter } from '../layers/pieces';
import { joined, puddle, spilled } from '../layers/puddle';
import { oval } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const top: Point = [452, 455];
const loose = { tumble: 0.8, settle: 14, evenness: 14, sink: 2 };
const syrup = joined(
  oval([445, 470], [178, 150], 130),
  oval([325, 640], [120, 30], 112),
  oval([345, 742], [150, 66], 33),
);

export default {
  ground: 'sky',
  cloth: linen([880, 150], -48, { stripe: 'navy' }),
  vessel: plate([505, 512], 440, 'white'),
  food: {
    stack: [
      pancake([572, 580], 250, 56),
      pancake([560, 505], 252, 80),
      pancake([470, 520], 248, 104),
      pancake(top, 244, 128),
      puddle(mapleSyrup, spilled(syrup, 9)),
    ],
    topping: [
      heapedYogurt([440, 430], 102),
      heap(blueberry, oval([515, 485], [98, 56], -55), [13, 3], { tumble: 0.8, sink: 8 }),
    ],
    berries: [
      scatter(blueberry, oval([205, 655], [70, 26], 58), 6, loose),
      scatter(blueberry, oval([520, 868], [70, 14], 0), 3, loose),
      scatter(blueberry, oval([735, 258], [70, 26], 42), 5, loose),
    ],
  },
  props: [
    sideDish([80, 935], 130, 'cream', (middle) => [
      heap(blueberry, middle, [13, 4], { tumble: 0.8 }),
    ]),
    fork([965, 790], 122),
  ],
} satisfies Dish;
