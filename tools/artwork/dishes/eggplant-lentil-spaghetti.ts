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
import { nest } from '../layers/nest';
import { place, scatter, slump, tinted } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { disc, ragged, without } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [530, 512];
const vessel = bowl(center, 440, 'white', { height: 70, well: 0.62 });
const ladleful = ragged(disc(center, 215), 50, 110);
const spoonfuls = [
  polar(center, 170, -50),
  polar(center, 235, 20),
  polar(center, 160, 95),
  polar(center, 225, 165),
  polar(center, 200, 235),
];
const betweenSpoonfuls = without(
  disc(center, 265),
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
      nest(tomatoSpaghetti, center, 376),
      slump(vessel.inside, 90, 0.55),
    ],
    sauce: [
      coat(tomatoSauce, ladleful, { level: 3, film: 0.6, spread: 12 }),
      scatter(cookedTomato, disc(center, 280), 34, {
        sink: 10,
        contact: 0.4,
        focus: 0.8,
        evenness: 2,
      }),
      scatter(tinted(redLentil, 0xf8b888), ladleful, 130, { sink: 3, contact: 0.4 }),
      coat(tomatoSauce, ladleful, { film: 0.35 }),
      scatter(friedEggplant, betweenSpoonfuls, 22, {
        evenness: 8,
        sink: 20,
        contact: 0.5,
        tumble: 0.3,
        follow: 0.3,
      }),
      coat(tomatoSauce, ragged(disc(center, 280), 50), { level: -1.5, film: 0.08 }),
    ],
    garnish: [
      ...spoonfuls.map((at) =>
        mound(ricotta, ragged(disc(at, 40), 16, 75), {
          thickness: 24,
          dome: 10,
          lumps: 6,
          lumpSize: 70,
        }),
      ),
      ...[-80, 35, 160].map((turn) => place(basil, [polar(center, 52, turn)], { turn })),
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
