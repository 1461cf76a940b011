import type { Dish } from '../dish';
import { basil } from '../foods/basil';
import { blackPepper } from '../foods/black-pepper';
import { breadSlice, toast } from '../foods/bread';
import { burstTomato, tomatoJuice } from '../foods/burst-tomato';
import { halfMoon, omelet } from '../foods/omelet';
import { choppedParsley } from '../foods/parsley';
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

const fold: Point = [488, 405];
const turn = -18;
const onOmelet = frame(fold, turn);
const lower = halfMoon(fold, [375, 335], turn);
const upper = halfMoon(fold, [368, 278], turn);
const opening = (degrees: number, out = 0) =>
  onOmelet((325 + out) * cos(radians(degrees)), (292 + out) * sin(radians(degrees)));

export default {
  ground: 'sky',
  cloth: linen([900, 860], 40, { stripe: 'rust' }),
  vessel: plate([512, 508], 445, 'forest'),
  food: {
    toast: [toast(breadSlice([490, 268], [255, 132], -8)), brown(disc([490, 268], 300), 0.55)],
    omelet: [
      slab(omelet, lower, { base: FLOOR, thickness: 22 }),
      puddle(tomatoJuice, spilled(oval(onOmelet(0, 270), [200, 46], turn), 14)),
      place(
        burstTomato,
        [38, 72, 106, 140].map((angle) => opening(angle)),
        { sink: 22 },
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
      place(burstTomato, [opening(76, 70), opening(110, 72)], { sink: 8 }),
      place(burstTomato, [opening(94, 80), opening(61, 62), opening(124, 52)], {
        sink: 4,
        lean: [3.1, 0],
      }),
    ],
    garnish: [
      place(basil, [opening(138, 30)], { turn: 150 }),
      place(basil, [opening(44, 50)], { turn: -10 }),
      place(basil, [opening(88, 10)], { turn: 250 }),
      scatter(blackPepper, lower, 110),
    ],
  },
  props: [fork([62, 790], 62)],
} satisfies Dish;
