import type { Dish } from '../dish';
import { basil } from '../foods/basil';
import { blackPepper } from '../foods/black-pepper';
import { toast } from '../foods/bread';
import { burstTomato, tomatoJuice } from '../foods/burst-tomato';
import { halfMoon, omelet } from '../foods/omelet';
import { choppedParsley } from '../foods/parsley';
import { sandwichSlice } from '../foods/sandwich-bread';
import { slab } from '../layers/masses';
import { place, resized, scatter } from '../layers/pieces';
import { puddle, spilled } from '../layers/puddle';
import { brown } from '../layers/stains';
import { disc, inset, oval } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { cos, frame, radians, sin, type Point } from '../renderer/math';
import { FLOOR } from '../vessels/floor';
import { plate } from '../vessels/plate';

const fold: Point = [410, 440];
const turn = -52;
const onOmelet = frame(fold, turn);
const lower = halfMoon(fold, [378, 350], turn);
const upper = halfMoon(fold, [362, 258], turn);
/** A point on the omelet's open edge, or `out` beyond it. */
const opening = (degrees: number, out = 0) =>
  onOmelet((305 + out) * cos(radians(degrees)), (282 + out) * sin(radians(degrees)));

export default {
  ground: 'sky',
  cloth: linen([900, 860], 40, { stripe: 'rust' }),
  vessel: plate([512, 508], 445, 'forest'),
  food: {
    toast: [toast(sandwichSlice([385, 335], 168, -10)), brown(disc([385, 335], 260), 0.55)],
    omelet: [
      slab(omelet, lower, { base: FLOOR, thickness: 34 }),
      puddle(tomatoJuice, spilled(oval(onOmelet(0, 270), [200, 46], turn), 14)),
      place(
        burstTomato,
        [38, 72, 106, 140].map((angle) => opening(angle)),
        { sink: 26 },
      ),
      place(
        burstTomato,
        [55, 89, 123].map((angle) => opening(angle)),
        { sink: 14, lean: [3.1, 0] },
      ),
      slab(omelet, upper, { base: FLOOR, thickness: 100, round: 52, lumps: 5, lumpSize: 170 }),
      scatter(resized(choppedParsley, 0.75), inset(upper, 14), 170, {
        sink: 1,
        tumble: 0.05,
        follow: 1,
      }),
    ],
    tomatoes: [
      place(burstTomato, [opening(80, 125), opening(106, 120)], { sink: 8 }),
      place(burstTomato, [opening(93, 150), opening(66, 112)], {
        sink: 4,
        lean: [3.1, 0],
      }),
    ],
    garnish: [
      place(basil, [opening(122, 100)], { turn: 150 }),
      place(basil, [opening(50, 80)], { turn: -10 }),
      place(basil, [opening(90, 50)], { turn: 250 }),
      scatter(blackPepper, lower, 110),
    ],
  },
  props: [fork([62, 790], 62)],
} satisfies Dish;
