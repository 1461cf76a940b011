import type { Dish } from '../dish';
import { avocadoSlice } from '../foods/avocado';
import { dicedPepper } from '../foods/bell-pepper';
import { friedPotato } from '../foods/fried-potato';
import { limeWedge } from '../foods/lime';
import { choppedParsley, parsley } from '../foods/parsley';
import { scallion } from '../foods/scallion';
import { tofuCurd } from '../foods/scrambled-tofu';
import { bed } from '../layers/bed';
import { fan, mixture, place, resized, scatter, slump } from '../layers/pieces';
import { arc } from '../layout/paths';
import { disc, inset, oval, ragged } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [520, 508];
const scramble = ragged(oval([478, 500], [325, 285], 115), 18);

export default {
  ground: 'lilac',
  cloth: linen([880, 880], 44, { stripe: 'plum' }),
  vessel: bowl(center, 440, 'slate', { height: 76, well: 0.66 }),
  food: {
    scramble: [
      bed(tofuCurd, inset(scramble, 14), { color: 0xd89c24, count: 220, dome: 20 }),
      scatter(mixture([tofuCurd, 6], [friedPotato, 3], [dicedPepper, 2]), scramble, 170, {
        evenness: 8,
        tumble: 0.6,
        sink: 12,
        settle: 5,
      }),
      scatter(resized(dicedPepper, 0.85), scramble, 24, {
        evenness: 3,
        tumble: 0.6,
        sink: 8,
        settle: 8,
      }),
      slump(inset(scramble, -40), 60, 0.5),
    ],
    sides: [
      fan(avocadoSlice, arc([540, 500], 225, -26, 26), 6, { turn: 62, tilt: 0.3, lift: 28 }),
      place(limeWedge, [[735, 752]], { turn: -40, tumble: 0.05, follow: 0 }),
    ],
    garnish: [
      scatter(scallion, inset(scramble, 20), 26, { evenness: 3, settle: 4 }),
      scatter(choppedParsley, inset(scramble, -30), 120),
      scatter(parsley, disc([440, 490], 170), 3, { evenness: 8, sink: -6 }),
    ],
  },
  props: [fork([70, 790], 62)],
} satisfies Dish;
