import type { Dish } from '../dish';
import { bananaSlice } from '../foods/banana';
import { toast } from '../foods/bread';
import { cinnamon } from '../foods/cinnamon';
import { whippedPeanutButter } from '../foods/peanut-butter';
import { sandwichSlice } from '../foods/sandwich-bread';
import { sesame } from '../foods/sesame';
import { mound, pool } from '../layers/masses';
import { fan, resized, scatter, tinted } from '../layers/pieces';
import { swooped } from '../layers/spoon-marks';
import { line } from '../layout/paths';
import { inset, ragged } from '../layout/regions';
import { knife } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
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
  vessel: platter([512, 512], [482, 300], 'white', { turn: -15, corner: 130 }),
  food: {
    toast: toasts.flatMap(({ slice }) => [
      toast(slice),
      mound(spread, ragged(inset(slice, 27), 14, 100), { thickness: 14, lumps: 1 }),
    ]),
    banana: toasts.flatMap(({ on }) =>
      [-104, 0, 104].map((across) =>
        fan(thinSlice, line(on(across, -128), on(across, 122)), 4, { lift: 14, tilt: 0.24 }),
      ),
    ),
    garnish: toasts.flatMap(({ slice, on }) => [
      cinnamon(on(-40, -50), 110),
      cinnamon(on(50, 70), 100),
      scatter(tinted(resized(sesame, 0.85), 0xecc890), inset(slice, 36), 150),
    ]),
  },
  props: [
    sideDish([150, 110], 135, 'cream', (_middle, inside) => [
      pool(spread, inside, { level: 50, dome: 8, lumps: 1 }),
    ]),
    knife([590, 905], -14),
  ],
} satisfies Dish;
