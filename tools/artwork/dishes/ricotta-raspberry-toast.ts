import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { breadSlice, toast } from '../foods/bread';
import { lemonZest } from '../foods/lemon';
import { crushedRaspberry, raspberry, raspberryJam } from '../foods/raspberry';
import { ricotta } from '../foods/ricotta';
import { withChia } from '../foods/soaked-chia';
import { mound } from '../layers/masses';
import { heap, place, resized, scatter } from '../layers/pieces';
import { swooped } from '../layers/spoon-marks';
import { inset, oval, ragged } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { board } from '../vessels/board';

const toasts = [
  { at: [545, 342] as Point, turn: 14 },
  { at: [470, 672] as Point, turn: 19 },
].map(({ at, turn }) => ({ slice: breadSlice(at, [335, 160], turn), on: frame(at, turn) }));

export default {
  ground: 'denim',
  cloth: linen([170, 170], 52, { stripe: 'navy' }),
  vessel: board([505, 512], [450, 450], { turn: -42, wood: 'walnut', corner: 450 }),
  food: {
    toast: toasts.flatMap(({ slice }) => [
      toast(slice),
      mound(swooped(ricotta, 12, 90), ragged(inset(slice, 34), 16), { thickness: 18, lumps: 2 }),
    ]),
    jam: toasts.flatMap(({ on }) =>
      [
        oval(on(-165, 35), [84, 66], 60),
        oval(on(-5, 5), [104, 72], 70),
        oval(on(160, 25), [86, 66], 80),
      ].flatMap((spoonful) => [
        mound(withChia(raspberryJam, 0.25), ragged(spoonful, 20), { thickness: 7 }),
        scatter(crushedRaspberry, inset(spoonful, 10), 22, { sink: 8 }),
      ]),
    ),
    berries: toasts.map(({ slice }) =>
      scatter(raspberry, inset(slice, 84), 7, { evenness: 24, tumble: 0.9, sink: 12 }),
    ),
    garnish: toasts.flatMap(({ slice }) => [
      scatter(resized(slicedAlmond, 0.85), inset(slice, 60), 11, { evenness: 8, settle: 8 }),
      scatter(resized(lemonZest, 0.75), inset(slice, 45), 34, { settle: 6 }),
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
