import type { Dish } from '../dish';
import { berryJuice, stewedBerry } from '../foods/berry-compote';
import { mapleSyrup } from '../foods/maple-syrup';
import { frenchToast, sandwichSlice } from '../foods/sandwich-bread';
import { heapedYogurt } from '../foods/thick-yogurt';
import { pool } from '../layers/masses';
import { heap, scatter } from '../layers/pieces';
import { joined, puddle, spilled } from '../layers/puddle';
import { coat } from '../layers/sauces';
import { inset, oval } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { plate } from '../vessels/plate';

const compote = oval([490, 565], [185, 115], -35);

export default {
  ground: 'blush',
  cloth: linen([130, 860], -42, { stripe: 'plum' }),
  vessel: plate([512, 510], 455, 'white'),
  food: {
    toast: [
      frenchToast(sandwichSlice([385, 445], 214, -24), 70),
      frenchToast(sandwichSlice([625, 545], 222, 16), 104),
      puddle(
        mapleSyrup,
        spilled(
          joined(
            oval([660, 510], [140, 112], 40),
            oval([790, 600], [80, 30], 30),
            oval([815, 665], [120, 58], 110),
          ),
          10,
        ),
      ),
    ],
    topping: [
      heapedYogurt([650, 470], 100),
      puddle(berryJuice, spilled(joined(compote, oval([375, 735], [135, 80], 35)), 11)),
      heap(stewedBerry, inset(compote, 14), [27, 7], { tumble: 1.2, sink: 12 }),
      scatter(stewedBerry, oval([355, 755], [105, 36], 35), 7, {
        evenness: 12,
        tumble: 1.2,
        sink: 8,
        settle: 6,
      }),
      coat(berryJuice, inset(compote, 8), { level: 0.1, film: 0.22 }),
    ],
  },
  props: [
    sideDish([945, 90], 128, 'cream', (middle, inside) => [
      pool(berryJuice, inside, { level: 48 }),
      scatter(stewedBerry, inset(middle, 10), 10, {
        evenness: 12,
        tumble: 1.2,
        sink: 22,
        contact: 0.4,
      }),
    ]),
    fork([968, 800], 122),
  ],
} satisfies Dish;
