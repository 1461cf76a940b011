import type { Dish } from '../dish';
import { avocadoSlice, smashedAvocado } from '../foods/avocado';
import { breadcrumb, breadSlice, toast } from '../foods/bread';
import { chiliFlake } from '../foods/chili';
import { lemonWedge } from '../foods/lemon';
import { mint } from '../foods/mint';
import { pumpkinSeed } from '../foods/pumpkin-seed';
import { whiteBean } from '../foods/white-bean';
import { mound } from '../layers/masses';
import { fan, mixture, place, resized, scatter } from '../layers/pieces';
import { line } from '../layout/paths';
import { disc, inset, ragged, without } from '../layout/regions';
import { linen } from '../props/linen';
import { frame } from '../renderer/math';
import { plate } from '../vessels/plate';

const upper = breadSlice([470, 332], [318, 158], -17);
const lower = breadSlice([535, 668], [312, 156], -14);
const slices = [upper, lower];
const onUpper = frame(upper.center, -17);
const pressedIn = { evenness: 8, sink: 11, settle: 10 };

export default {
  ground: 'terracotta',
  cloth: linen([110, 860], -40, { stripe: 'slate' }),
  vessel: plate([508, 508], 452, 'cream'),
  food: {
    toast: slices.flatMap((slice) => [
      toast(slice),
      mound(smashedAvocado, ragged(inset(slice, 38), 20, 62), { lumps: 0 }),
    ]),
    toppings: [
      fan(avocadoSlice, line(onUpper(-190, 16), onUpper(45, 16)), 6, {
        turn: 102,
        tilt: 0.32,
        lift: 20,
      }),
      scatter(whiteBean, disc(onUpper(160, 20), 80), 13, pressedIn),
      scatter(whiteBean, inset(lower, 66), 30, pressedIn),
      place(resized(lemonWedge, 0.92), [[862, 452]], {
        turn: -100,
        tumble: 0.05,
        lean: [-0.35, 0],
        follow: 0,
        contact: 0.97,
      }),
    ],
    garnish: [
      scatter(pumpkinSeed, inset(upper, 60), 12, { evenness: 3, settle: 4 }),
      scatter(pumpkinSeed, inset(lower, 56), 22, { evenness: 3, settle: 4 }),
      place(mint, [onUpper(92, 52), onUpper(112, -14)]),
      scatter(mint, inset(lower, 92), 3, { evenness: 6 }),
      ...slices.map((slice) => scatter(chiliFlake, inset(slice, 50), 56)),
      scatter(
        mixture([breadcrumb, 5], [pumpkinSeed, 1]),
        without(disc([508, 508], 390), inset(upper, -22), inset(lower, -22)),
        34,
      ),
    ],
  },
} satisfies Dish;
