import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { breadSlice, toast } from '../foods/bread';
import { gratedLemon } from '../foods/grated-zest';
import { crushedRaspberry, raspberry, raspberryJam } from '../foods/raspberry';
import { ricotta } from '../foods/ricotta';
import { withChia } from '../foods/soaked-chia';
import { mound } from '../layers/masses';
import { heap, place, resized, scatter } from '../layers/pieces';
import { spilled } from '../layers/puddle';
import { swooped } from '../layers/spoon-marks';
import { inset, oval, ragged } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { board } from '../vessels/board';

const toasts = [
  { at: [545, 342] as Point, turn: 14, jamEnd: -1 },
  { at: [470, 672] as Point, turn: 19, jamEnd: 1 },
].map(({ at, turn, jamEnd }) => ({
  slice: breadSlice(at, [335, 160], turn),
  jam: spilled(oval(frame(at, turn)(85 * jamEnd, 20), [172, 90], turn), 12),
  berries: oval(frame(at, turn)(-125 * jamEnd, 20), [125, 78], turn),
}));

export default {
  ground: 'denim',
  cloth: linen([170, 170], 52, { stripe: 'navy' }),
  vessel: board([505, 512], [450, 450], { turn: -42, wood: 'walnut', corner: 450 }),
  food: {
    toast: toasts.flatMap(({ slice }) => [
      toast(slice),
      mound(swooped(ricotta, 12, 90), ragged(inset(slice, 34), 16), { thickness: 18, lumps: 2 }),
      scatter(gratedLemon, inset(slice, 45), 130),
    ]),
    jam: toasts.flatMap(({ jam }) => [
      mound(withChia(raspberryJam, 0.3), jam, { thickness: 12 }),
      scatter(resized(raspberry, 0.8), inset(jam, 34), 5, { evenness: 14, tumble: 1, sink: 24 }),
      scatter(crushedRaspberry, inset(jam, 8), 50, { sink: 8 }),
    ]),
    berries: toasts.map(({ berries }) =>
      scatter(raspberry, berries, 7, { evenness: 40, tumble: 1.1, sink: 12, settle: 5 }),
    ),
    garnish: toasts.flatMap(({ slice }) => [
      scatter(resized(slicedAlmond, 0.85), inset(slice, 66), 9, { evenness: 8, settle: 8 }),
    ]),
  },
  props: [
    sideDish([935, 925], 135, 'white', (middle) => [
      heap(raspberry, inset(middle, 14), [7, 2], { tumble: 1.2 }),
    ]),
    place(
      raspberry,
      [
        [868, 628],
        [135, 475],
        [165, 380],
      ],
      { tumble: 0.8, follow: 0, z: 66 },
    ),
  ],
} satisfies Dish;
