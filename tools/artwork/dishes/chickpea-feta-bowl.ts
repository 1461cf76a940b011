import type { Dish } from '../dish';
import { bulgur } from '../foods/bulgur';
import { chickpea } from '../foods/chickpea';
import { cucumberChunk } from '../foods/cucumber-chunk';
import { feta, fetaCrumb } from '../foods/feta';
import { lemonWedge } from '../foods/lemon';
import { choppedMint, mint } from '../foods/mint';
import { oliveOil } from '../foods/olive-oil';
import { cherryTomatoHalf } from '../foods/tomato';
import { pool } from '../layers/masses';
import { heap, place, resized, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset, oval, within } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 508];
const vessel = bowl(center, 425, 'cream');
const salad = within(oval([625, 370], [330, 185], 38), inset(vessel.inside, 40));
const chickpeas = within(oval([370, 625], [240, 165], 42), inset(vessel.inside, 54));

export default {
  ground: 'lilac',
  cloth: linen([900, 820], 34, { stripe: 'plum' }),
  vessel,
  food: {
    grain: [
      pool(sauce(0xc9a462, 0xc09a58, { gloss: 0.2 }), vessel.inside, {
        level: 60,
        dome: 22,
        lumps: 6,
      }),
      scatter(bulgur, disc(center, 368), 5600, { tumble: 0.6, sink: 3, contact: 0.4 }),
      scatter(choppedMint, disc(center, 350), 110),
    ],
    toppings: [
      heap(cucumberChunk, inset(salad, 26), [40, 12], { tumble: 0.5, sink: 8, settle: 12 }),
      scatter(cherryTomatoHalf, inset(salad, 44), 10, {
        evenness: 30,
        tumble: 0.35,
        follow: 0.2,
        sink: 20,
      }),
      place(
        cherryTomatoHalf,
        [
          [520, 290],
          [735, 470],
        ],
        { lean: [2.6, 0], sink: 24, settle: 3, follow: 0 },
      ),
      heap(chickpea, chickpeas, [68, 24], { tumble: 1.5, settle: 28 }),
      place(lemonWedge, [[690, 755]], {
        turn: -38,
        sink: 10,
        tumble: 0.1,
        lean: [-0.25, -0.25],
        follow: 0,
      }),
      slump(vessel.inside, 115, 0.4),
    ],
    garnish: [
      // The cumin seeds are left out: they would be taken for insects.
      scatter(resized(feta, 0.85), oval([490, 535], [215, 60], 38), 9, {
        evenness: 12,
        tumble: 0.5,
        sink: 10,
      }),
      scatter(fetaCrumb, oval([480, 550], [270, 150], 38), 40, { tumble: 1, settle: 4 }),
      scatter(mint, inset(salad, 70), 3, { evenness: 10 }),
      scatter(choppedMint, disc(center, 310), 70, { tumble: 0.5 }),
    ],
  },
  props: [
    sideDish([85, 925], 120, 'cream', (middle, inside) => [
      pool(oliveOil, inside, { level: 46, lumps: 0.4 }),
      scatter(choppedMint, inset(middle, 10), 22),
    ]),
  ],
} satisfies Dish;
