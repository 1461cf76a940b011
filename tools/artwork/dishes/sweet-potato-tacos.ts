import type { Dish, Layer } from '../dish';
import { avocadoSlice } from '../foods/avocado';
import { blackBean } from '../foods/black-bean';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { fetaCrumb } from '../foods/feta';
import { limeWedge } from '../foods/lime';
import { redCabbage } from '../foods/red-cabbage';
import { pickledOnion } from '../foods/red-onion';
import { roastedSweetPotato } from '../foods/sweet-potato';
import { curledTortilla } from '../foods/taco';
import { mound } from '../layers/masses';
import { matte } from '../layers/matte';
import { heap, mixture, place, resized, scatter, tinted } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { inset, oval, ragged, rectangle } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { board } from '../vessels/board';
import { FLOOR } from '../vessels/floor';

const center: Point = [512, 512];
const tilt = -14;
const onBoard = frame(center, tilt);

const crushedBeans = sauce(0x3a2426, 0x54342e, { texture: 0.8 });
const pickle = mixture(
  [tinted(resized(redCabbage, 0.8), 0xffd0d8), 2],
  [resized(pickledOnion, 0.75), 0.6],
);

function taco(at: Point, turn: number): Layer[] {
  const filling = oval(at, [220, 98], turn);
  const onTaco = frame(at, turn);
  return [
    mound(crushedBeans, ragged(filling, 12), { thickness: 8 }),
    scatter(resized(blackBean, 0.9), oval(onTaco(0, -10), [230, 92], turn), 92, {
      evenness: 8,
      sink: 5,
      contact: 0.5,
    }),
    scatter(pickle, oval(onTaco(0, -24), [200, 70], turn), 30, { sink: 4, evenness: 3 }),
    scatter(matte(resized(roastedSweetPotato, 0.86)), oval(onTaco(0, 16), [208, 62], turn), 15, {
      evenness: 30,
      sink: 10,
      tumble: 0.4,
      contact: 0.5,
      follow: 0.3,
    }),
    place(avocadoSlice, [onTaco(-48, -62), onTaco(44, -76)], {
      turn: turn + 180,
      tumble: 0.08,
      follow: 0.2,
      contact: 0.9,
      sink: 2,
    }),
    scatter(pickle, inset(filling, 40), 6, { evenness: 12, sink: 0 }),
    scatter(resized(fetaCrumb, 0.7), inset(filling, 16), 34, { tumble: 0.6, sink: 2, evenness: 2 }),
    scatter(cilantro, inset(filling, 44), 2, { evenness: 14 }),
    scatter(choppedCilantro, filling, 22),
  ];
}

const tacos: [at: Point, turn: number][] = [
  [onBoard(-284, 8), tilt + 92],
  [onBoard(0, -10), tilt + 90],
  [onBoard(280, 8), tilt + 87],
];

export default {
  ground: 'denim',
  cloth: linen([190, 900], -62, { stripe: 'rust' }),
  vessel: board(center, [490, 325], { turn: tilt, wood: 'walnut' }),
  food: {
    tortillas: tacos.map(([at, turn]) => curledTortilla(at, 262, turn, FLOOR + 8)),
    fillings: tacos.flatMap(([at, turn]) => taco(at, turn)),
    strays: [
      scatter(choppedCilantro, rectangle(onBoard(0, 284), [400, 24], tilt), 16),
      scatter(resized(fetaCrumb, 0.6), rectangle(onBoard(0, 284), [400, 20], tilt), 7),
    ],
  },
  props: [
    sideDish([115, 80], 125, 'rust', (middle) => [
      heap(fetaCrumb, inset(middle, 10), [70, 30], { tumble: 0.8 }),
    ]),
    sideDish([895, 955], 135, 'cream', () => [
      place(
        limeWedge,
        [
          [858, 905],
          [900, 960],
        ],
        { turn: 150, tumble: 0.1, follow: 0.2 },
      ),
    ]),
  ],
} satisfies Dish;
