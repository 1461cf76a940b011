import { chunk } from '../cuts/chunk';
import type { Dish } from '../dish';
import { chickpea } from '../foods/chickpea';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { gratedCucumber } from '../foods/grated-cucumber';
import { choppedMint } from '../foods/mint';
import { whiteRice } from '../foods/rice';
import { cookedTomato } from '../foods/tomato';
import { yogurt } from '../foods/yogurt';
import { bed } from '../layers/bed';
import { mound, pool } from '../layers/masses';
import { resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce } from '../layers/sauces';
import { disc, inset, oval, ragged } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [480, 505];
const vessel = bowl(center, 420, 'cobalt', { height: 76, well: 0.65 });
const curry = ragged(oval([545, 560], [310, 255], -48), 24, 130);
const masala = sauce(0xac4812, 0x7c2c0c, { texture: 1 });
const turmericOil = sauce(0xecb020, 0xd88c14);
const friedOnion = chunk({ colors: [0xc87c30, 0x8c4416] }, [22, 13, 9]);
const simmeredChickpea = tinted(chickpea, 0xfff0c0);

export default {
  ground: 'oat',
  cloth: linen([110, 880], -48, { color: 'mustard', stripe: 'cream' }),
  vessel,
  food: {
    rice: [
      bed(whiteRice, ragged(disc([452, 478], 335), 12, 90), {
        color: 0xeee4cc,
        count: 4200,
        dome: 26,
      }),
    ],
    curry: [
      coat(turmericOil, ragged(inset(curry, -20), 16, 40), { level: 0, film: 0.85 }),
      mound(masala, curry, { thickness: 7, dome: 20, lumps: 5 }),
      scatter(resized(cookedTomato, 0.8), inset(curry, 20), 34, {
        sink: 9,
        contact: 0.4,
        evenness: 3,
      }),
      scatter(friedOnion, inset(curry, 6), 240, { sink: 2, contact: 0.4 }),
      scatter(simmeredChickpea, inset(curry, 20), 112, {
        tumble: 1.5,
        sink: 20,
        contact: 0.3,
        evenness: 12,
      }),
      scatter(simmeredChickpea, inset(curry, 60), 26, {
        tumble: 1.5,
        sink: 16,
        settle: 6,
        evenness: 6,
      }),
      coat(masala, inset(curry, -8), { level: 0.6, film: 0.32, spread: 6 }),
    ],
    garnish: [
      scatter(cilantro, disc(curry.center, 130), 6, { evenness: 3, focus: 0.9 }),
      scatter(choppedCilantro, curry, 90, { focus: 0.7 }),
    ],
  },
  props: [
    sideDish([895, 140], 150, 'rust', (middle, inside) => [
      pool(yogurt, inside, { level: 50, dome: 8, lumps: 5 }),
      scatter(gratedCucumber, middle, 60, { sink: 0, contact: 0.4, evenness: 3 }),
      coat(yogurt, inside, { level: -0.5, film: 0.15 }),
      scatter(choppedMint, middle, 30),
    ]),
    spoon([945, 700], 108),
  ],
} satisfies Dish;
