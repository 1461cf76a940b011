import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { mapleSyrup } from '../foods/maple-syrup';
import { goldenPearWedge, wholePear } from '../foods/pear';
import { withChia } from '../foods/soaked-chia';
import { pool } from '../layers/masses';
import { fan, place, resized, scatter, tinted } from '../layers/pieces';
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
  cloth: linen([120, 170], 38, { color: 'flax', stripe: 'cream' }),
  vessel,
  food: {
    pudding: [
      pool(pudding, vessel.inside, { level: 74, dome: 22, lumps: 5, lumpSize: 120 }),
      tideLine(0xeee4d0, vessel.inside),
      puddle(mapleSyrup, spilled(oval([545, 480], [275, 185], 50), 18)),
    ],
    pears: [
      fan(resized(goldenPearWedge, 1.08), arc([330, 640], 270, 12, -90), 7, {
        turn: -90,
        tilt: 0.2,
        lift: 18,
      }),
    ],
    almonds: [
      scatter(tinted(slicedAlmond, 0xfff0d4), oval([360, 640], [220, 95], 45), 22, {
        evenness: 6,
        settle: 4,
      }),
    ],
  },
  props: [
    place(wholePear, [[905, 880]], { turn: -58, tumble: 0, follow: 0, sink: 70 }),
    spoon([75, 830], 48),
  ],
} satisfies Dish;
