import type { Dish } from '../dish';
import { avocadoSlice } from '../foods/avocado';
import { blackBean } from '../foods/black-bean';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { friedEgg } from '../foods/fried-egg';
import { jalapenoRing } from '../foods/jalapeno';
import { limeWedge } from '../foods/lime';
import { cookedTomato, dicedTomato, tomatoSauce } from '../foods/tomato';
import { cornTortilla } from '../foods/tortilla';
import { mound, slab } from '../layers/masses';
import { fan, mixture, place, resized, scatter } from '../layers/pieces';
import { coat, sauce } from '../layers/sauces';
import { arc } from '../layout/paths';
import { disc, inset, oval, ragged, without } from '../layout/regions';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const center: Point = [512, 512];
const tortillas = [disc([410, 600], 282), disc([600, 410], 284)];
// Level with each other and apart, two yolks would stare like eyes.
const eggs: Point[] = [
  [385, 590],
  [555, 385],
];
const beans = ragged(oval([505, 505], [352, 245], -46), 24);
const mashedBeans = sauce(0x442a28, 0x644036, { texture: 0.8 });
const salsa = [oval([585, 570], [165, 72], -40), oval([345, 405], [100, 56], -50)].map((spoonful) =>
  ragged(spoonful, 22),
);
const salsaChunk = mixture([resized(dicedTomato, 0.8), 2], [resized(cookedTomato, 0.85), 3]);

export default {
  ground: 'butter',
  cloth: linen([150, 880], -50, { color: 'rust', stripe: 'cream' }),
  vessel: plate(center, 462, 'cobalt'),
  food: {
    tortillas: tortillas.map((round) => slab(cornTortilla, ragged(round, 5), { thickness: 11 })),
    beans: [
      mound(mashedBeans, inset(beans, 8), { thickness: 8 }),
      scatter(blackBean, without(beans, ...eggs.map((at) => disc(at, 135)), ...salsa), 120, {
        evenness: 6,
        sink: 10,
        contact: 0.4,
      }),
    ],
    eggs: [place(friedEgg, eggs)],
    salsa: salsa.flatMap((spoonful) => [
      mound(tomatoSauce, spoonful, { thickness: 12 }),
      scatter(salsaChunk, inset(spoonful, 6), spoonful.reach ** 2 / 800, {
        evenness: 6,
        sink: 9,
        tumble: 0.6,
        contact: 0.4,
      }),
      coat(tomatoSauce, spoonful, { level: 0.1 }),
      scatter(resized(jalapenoRing, 0.7), inset(spoonful, 14), 3, { evenness: 14, sink: 3 }),
    ]),
    sides: [
      fan(avocadoSlice, arc([560, 540], 225, 8, 72), 7, { turn: 118, tilt: 0.3, lift: 12 }),
      place(limeWedge, [[258, 262]], { turn: 135, tumble: 0.05, follow: 0 }),
    ],
    garnish: [
      place(cilantro, [
        [560, 560],
        [610, 530],
        [350, 390],
        [420, 770],
        [740, 330],
      ]),
      scatter(choppedCilantro, inset(beans, -30), 90),
    ],
  },
} satisfies Dish;
