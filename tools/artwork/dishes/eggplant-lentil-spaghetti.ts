import { flake } from '../cuts/flake';
import type { Dish } from '../dish';
import { basil } from '../foods/basil';
import { chiliFlake } from '../foods/chili';
import { friedEggplant } from '../foods/eggplant';
import { redLentil } from '../foods/lentil';
import { ricotta } from '../foods/ricotta';
import { cookedTomato, tomatoSauce } from '../foods/tomato';
import { tomatoSpaghetti } from '../foods/tomato-spaghetti';
import { bed } from '../layers/bed';
import { mound, pool } from '../layers/masses';
import { matte } from '../layers/matte';
import { nest } from '../layers/nest';
import { place, resized, scatter, slump, tinted } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { disc, oval, ragged, without } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [530, 512];
const vessel = bowl(center, 440, 'cream', { height: 70, well: 0.62 });
const tornBasil = flake(0x34681e, 0x5a9230, 14, 34);
const ladleful = ragged(disc(center, 215), 100, 120);
const spoonfuls = [
  polar(center, 170, -50),
  polar(center, 235, 20),
  polar(center, 160, 95),
  polar(center, 225, 165),
  polar(center, 200, 235),
];
const betweenSpoonfuls = without(
  disc(center, 285),
  disc(center, 50),
  ...spoonfuls.map((at) => disc(at, 70)),
);

export default {
  ground: 'olive',
  cloth: linen([70, 640], -10, { color: 'flax', stripe: 'rust' }),
  vessel,
  food: {
    spaghetti: [
      pool(tomatoSauce, ragged(disc(center, 310), 12), { level: 40, dome: 16 }),
      nest(tomatoSpaghetti, center, 394),
      slump(vessel.inside, 90, 0.55),
    ],
    sauce: [
      coat(tomatoSauce, ladleful, { level: 1.5, film: 0.62, spread: 9 }),
      scatter(matte(resized(cookedTomato, 0.8)), disc(center, 270), 50, {
        sink: 10,
        contact: 0.4,
        focus: 0.8,
        evenness: 2,
      }),
      scatter(tinted(redLentil, 0xf8b888), ladleful, 190, { sink: 3, contact: 0.4 }),
      coat(tomatoSauce, ladleful, { film: 0.35 }),
      scatter(friedEggplant, betweenSpoonfuls, 22, {
        evenness: 14,
        sink: 28,
        contact: 0.5,
        tumble: 0.3,
        follow: 0.3,
      }),
      coat(tomatoSauce, ragged(disc(center, 310), 40), { level: -1.5, film: 0.07, spread: 7 }),
    ],
    garnish: [
      ...spoonfuls.map((at, index) =>
        mound(ricotta, ragged(oval(at, [48 - index * 3, 37 - index * 2], index * 70), 12, 75), {
          thickness: 20,
          dome: 12,
          lumps: 4,
          lumpSize: 70,
        }),
      ),
      ...[-80, 35, 160].map((turn) => place(basil, [polar(center, 56, turn)], { turn })),
      scatter(tornBasil, disc(center, 300), 22, { evenness: 3 }),
      scatter(chiliFlake, disc(center, 290), 50),
    ],
  },
  props: [
    fork([52, 560], 84, 'steel'),
    sideDish([945, 80], 108, 'cream', (middle) => [
      bed(chiliFlake, middle, { color: 0x6c1c0c, count: 900, dome: 12 }),
    ]),
  ],
} satisfies Dish;
