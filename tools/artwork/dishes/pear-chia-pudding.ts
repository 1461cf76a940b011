import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { mapleSyrup } from '../foods/maple-syrup';
import { goldenPearWedge, wholePear } from '../foods/pear';
import { withChia } from '../foods/soaked-chia';
import { pool } from '../layers/masses';
import { fan, place, resized, scatter } from '../layers/pieces';
import { puddle, spilled } from '../layers/puddle';
import { sauce, tideLine } from '../layers/sauces';
import { arc } from '../layout/paths';
import { oval } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [490, 515];
const vessel = bowl(center, 412, 'forest');
const pudding = withChia(sauce(0xfaf2dc, 0xf0e0c0), 0.8);

export default {
  ground: 'berry',
  cloth: linen([120, 170], 38, { stripe: 'sage' }),
  vessel,
  food: {
    pudding: [
      pool(pudding, vessel.inside, { level: 74, dome: 22, lumps: 9, lumpSize: 130 }),
      tideLine(0xeee4d0, vessel.inside),
      puddle(mapleSyrup, spilled(oval([520, 495], [272, 178], 50), 18)),
    ],
    pears: [
      fan(resized(goldenPearWedge, 1.08), arc([330, 640], 270, -90, 12), 7, {
        tilt: 0.16,
        lift: 18,
      }),
    ],
    almonds: [
      scatter(slicedAlmond, oval([372, 640], [185, 88], 45), 28, {
        evenness: 6,
        settle: 2,
        tumble: 0.45,
      }),
    ],
  },
  props: [
    place(wholePear, [[905, 880]], { turn: -58, tumble: 0, follow: 0, sink: 70 }),
    spoon([75, 830], 48),
  ],
} satisfies Dish;
