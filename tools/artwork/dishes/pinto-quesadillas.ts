import type { Dish } from '../dish';
import { gratedCarrot } from '../foods/carrot';
import { choppedJalapeno } from '../foods/chopped-jalapeno';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { corn } from '../foods/corn';
import { limeWedge } from '../foods/lime';
import { friedPintoBean, quesadillaWedge } from '../foods/quesadilla';
import { redCabbage } from '../foods/red-cabbage';
import { pool } from '../layers/masses';
import { mixture, place, resized, scatter } from '../layers/pieces';
import { coat, sauce } from '../layers/sauces';
import { disc, inset } from '../layout/regions';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { board } from '../vessels/board';
import { bowl } from '../vessels/bowl';

const center: Point = [505, 512];
const vessel = board(center, [460, 460], { wood: 'walnut', corner: 460, turn: 42 });
const filling = mixture([friedPintoBean, 5], [corn, 3], [choppedJalapeno, 2]);
const slaw = disc([770, 575], 140);
const cutSideUp = { tumble: 0.08, follow: 0, contact: 0.97 };

export default {
  ground: 'teal',
  cloth: linen([120, 130], 44, { stripe: 'rust' }),
  vessel,
  food: {
    quesadillas: [
      quesadillaWedge([610, 400], -122, filling),
      quesadillaWedge([490, 450], -152, filling),
      quesadillaWedge([520, 615], 100, filling),
      quesadillaWedge([425, 560], 152, filling),
      quesadillaWedge([575, 500], 184, filling),
    ],
    slaw: [
      bowl(slaw.center, 192, 'cream', { well: 0.02, height: 120 }).draw,
      pool(sauce(0x4c1840, 0x6c2c5c), inset(slaw, -30), { level: 78, dome: 22 }),
      scatter(
        mixture([resized(redCabbage, 0.82), 5], [resized(gratedCarrot, 0.9), 3]),
        inset(slaw, 8),
        320,
        {
          evenness: 2,
          sink: 2,
          contact: 0.45,
        },
      ),
      coat(sauce(0xe8c8dc, 0xf4e4e0), inset(slaw, -20), { level: -5, film: 0.03 }),
      scatter(choppedCilantro, slaw, 50),
    ],
    garnish: [
      place(limeWedge, [[720, 250]], { ...cutSideUp, turn: 255 }),
      place(limeWedge, [[800, 310]], { ...cutSideUp, turn: 225 }),
      place(cilantro, [
        [770, 570],
        [400, 490],
        [435, 520],
        [700, 820],
      ]),
      scatter(choppedCilantro, disc([400, 512], 290), 60),
    ],
  },
} satisfies Dish;
