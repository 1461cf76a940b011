import type { Dish } from '../dish';
import { blackPepper } from '../foods/black-pepper';
import { breadSlice, toast } from '../foods/bread';
import { eggFold } from '../foods/folded-egg';
import { choppedParsley, parsley } from '../foods/parsley';
import { searedMushroom } from '../foods/seared-mushroom';
import { mound } from '../layers/masses';
import { heap, place, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { swooped } from '../layers/spoon-marks';
import { disc, inset, oval, ragged } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { frame } from '../renderer/math';
import { plate } from '../vessels/plate';

const turn = 16;
const slice = breadSlice([512, 490], [378, 232], turn);
const onToast = frame(slice.center, turn);
const goatCheeseSpread = sauce(0xfcf8ee, 0xf2e8cc, { gloss: 0.2, texture: 0.6 });
const eggs = oval(onToast(115, 5), [175, 128], turn);
const mushrooms = oval(onToast(-150, 55), [175, 140], turn - 60);

export default {
  ground: 'oat',
  cloth: linen([140, 150], 46, { color: 'navy', stripe: 'cream' }),
  vessel: plate([508, 512], 440, 'sky'),
  food: {
    toast: [
      toast(slice),
      mound(swooped(goatCheeseSpread), ragged(inset(slice, 42), 14), { thickness: 10, lumps: 1 }),
    ],
    eggs: [heap(eggFold, eggs, [24, 8], { sink: 12, settle: 4, contact: 0.7 })],
    mushrooms: [
      heap(searedMushroom, mushrooms, [24, 8], { sink: 10, settle: 8, tumble: 0.4, follow: 0.3 }),
      slump(inset(slice, -60), 90, 0.6),
      place(searedMushroom, [onToast(-150, 275), onToast(-55, 300), onToast(-30, 225)], {
        follow: 0.2,
      }),
    ],
    garnish: [
      scatter(choppedParsley, inset(slice, 30), 100),
      scatter(choppedParsley, disc(slice.center, 360), 30),
      place(parsley, [onToast(20, -20), onToast(-220, 40)]),
      scatter(blackPepper, inset(eggs, -40), 90),
    ],
  },
  props: [fork([968, 780], 118)],
} satisfies Dish;
