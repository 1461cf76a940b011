import type { Dish } from '../dish';
import { bananaSlice } from '../foods/banana';
import { toast } from '../foods/bread';
import { cinnamon } from '../foods/cinnamon';
import { whippedPeanutButter } from '../foods/peanut-butter';
import { sandwichSlice } from '../foods/sandwich-bread';
import { sesame } from '../foods/sesame';
import { wholeBanana } from '../foods/whole-banana';
import { mound } from '../layers/masses';
import { fan, place, resized, scatter, tinted } from '../layers/pieces';
import { swooped } from '../layers/spoon-marks';
import { line } from '../layout/paths';
import { inset, ragged } from '../layout/regions';
import { knife } from '../props/cutlery';
import { linen } from '../props/linen';
import { frame, type Point } from '../renderer/math';
import { platter } from '../vessels/platter';

const toasts = [
  { at: [302, 575] as Point, turn: -21 },
  { at: [722, 460] as Point, turn: -10 },
].map(({ at, turn }) => ({ slice: sandwichSlice(at, 208, turn), on: frame(at, turn) }));
const thinSlice = resized(bananaSlice, 0.84);
const spread = swooped(whippedPeanutButter, 10, 80);

export default {
  ground: 'teal',
  cloth: linen([800, 880], 56, { stripe: 'mustard' }),
  vessel: platter([512, 512], [474, 296], 'cream', { turn: -15, corner: 130 }),
  food: {
    toast: toasts.flatMap(({ slice }) => [
      toast(slice),
      mound(spread, ragged(inset(slice, 27), 14, 100), { thickness: 14, lumps: 1 }),
    ]),
    banana: toasts.flatMap(({ on }) =>
      [-104, 0, 104].map((across) =>
        fan(thinSlice, line(on(across, 122), on(across, -124)), 4, { lift: 14, tilt: 0.24 }),
      ),
    ),
    garnish: toasts.flatMap(({ slice, on }) => [
      cinnamon(on(-40, -50), 110),
      cinnamon(on(50, 70), 100),
      scatter(tinted(resized(sesame, 0.85), 0xf4d8a4), inset(slice, 36), 150),
    ]),
  },
  props: [
    place(resized(wholeBanana, 1.25), [[215, 115]], { turn: -17, tumble: 0, follow: 0, sink: 20 }),
    knife([590, 905], -14),
  ],
} satisfies Dish;
