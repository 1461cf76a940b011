import type { Dish } from '../dish';
import { smashedAvocado } from '../foods/avocado';
import { bakedSweetPotato, sweetPotatoHalf } from '../foods/baked-sweet-potato';
import { blackBean } from '../foods/black-bean';
import { gratedCheddar, meltedCheddar } from '../foods/cheddar';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { corn } from '../foods/corn';
import { kale } from '../foods/kale';
import { limeWedge } from '../foods/lime';
import { scallion } from '../foods/scallion';
import { mound } from '../layers/masses';
import { mixture, place, resized, scatter } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { disc, inset, oval, ragged, without } from '../layout/regions';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const center: Point = [512, 512];
const turn = -62;
const halves = [
  sweetPotatoHalf([358, 440], [350, 166], turn),
  sweetPotatoHalf([662, 584], [345, 164], turn + 184),
];
const filling = mixture([resized(blackBean, 0.92), 5], [resized(corn, 0.9), 3]);

export default {
  ground: 'sky',
  cloth: linen([900, 880], 40, { color: 'mustard', stripe: 'cream' }),
  vessel: plate(center, 455, 'enamel'),
  food: {
    potatoes: halves.flatMap((half) => [
      bakedSweetPotato(half),
      scatter(gratedCheddar, inset(half, 68), 90, { sink: 3, tumble: 0.1 }),
      coat(meltedCheddar, ragged(inset(half, 62), 20), { level: 1, film: 0.5 }),
    ]),
    filling: halves.flatMap((half) => [
      scatter(resized(kale, 0.72), inset(half, 84), 15, { evenness: 6, sink: 3 }),
      scatter(filling, inset(half, 66), 110, { evenness: 5, settle: 6, sink: 5 }),
      scatter(resized(kale, 0.55), inset(half, 80), 7, { evenness: 8, sink: 2 }),
      scatter(gratedCheddar, inset(half, 76), 10, { evenness: 4, sink: 2 }),
    ]),
    avocado: halves.flatMap((half) => [
      mound(smashedAvocado, ragged(oval(half.center, [78, 60], turn), 12, 50), {
        thickness: 24,
        dome: 14,
      }),
      scatter(cilantro, disc(half.center, 30), 1),
      scatter(scallion, inset(half, 60), 10, { evenness: 4 }),
      scatter(choppedCilantro, inset(half, 36), 40),
    ]),
    spills: [
      place(limeWedge, [[690, 190]], {
        turn: 205,
        tumble: 0.05,
        lean: [-0.2, 0],
        follow: 0,
        contact: 0.97,
      }),
      place(limeWedge, [[345, 835]], {
        turn: 25,
        tumble: 0.05,
        lean: [0, -0.2],
        follow: 0,
        contact: 0.97,
      }),
      scatter(
        choppedCilantro,
        without(disc(center, 385), ...halves.map((half) => inset(half, -20))),
        34,
      ),
    ],
  },
} satisfies Dish;
