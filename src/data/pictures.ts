// Written by `npm run artwork`.
import type { Picture } from '../domain/content';

export const pictures: Record<string, Picture> = {
  'apple-baked-oats': {
    large: require('../../assets/dishes/apple-baked-oats.webp'),
    small: require('../../assets/dishes/apple-baked-oats-small.webp'),
  },
  'avocado-bean-toast': {
    large: require('../../assets/dishes/avocado-bean-toast.webp'),
    small: require('../../assets/dishes/avocado-bean-toast-small.webp'),
  },
  'baked-falafel': {
    large: require('../../assets/dishes/baked-falafel.webp'),
    small: require('../../assets/dishes/baked-falafel-small.webp'),
  },
  'banana-walnut-porridge': {
    large: require('../../assets/dishes/banana-walnut-porridge.webp'),
    small: require('../../assets/dishes/banana-walnut-porridge-small.webp'),
  },
  'barley-risotto': {
    large: require('../../assets/dishes/barley-risotto.webp'),
    small: require('../../assets/dishes/barley-risotto-small.webp'),
  },
  'blueberry-oat-pancakes': {
    large: require('../../assets/dishes/blueberry-oat-pancakes.webp'),
    small: require('../../assets/dishes/blueberry-oat-pancakes-small.webp'),
  },
  'broccoli-pea-soup': {
    large: require('../../assets/dishes/broccoli-pea-soup.webp'),
    small: require('../../assets/dishes/broccoli-pea-soup-small.webp'),
  },
  'carrot-lentil-soup': {
    large: require('../../assets/dishes/carrot-lentil-soup.webp'),
    small: require('../../assets/dishes/carrot-lentil-soup-small.webp'),
  },
  'chana-masala': {
    large: require('../../assets/dishes/chana-masala.webp'),
    small: require('../../assets/dishes/chana-masala-small.webp'),
  },
  'chickpea-feta-bowl': {
    large: require('../../assets/dishes/chickpea-feta-bowl.webp'),
    small: require('../../assets/dishes/chickpea-feta-bowl-small.webp'),
  },
  'chickpea-shakshuka': {
    large: require('../../assets/dishes/chickpea-shakshuka.webp'),
    small: require('../../assets/dishes/chickpea-shakshuka-small.webp'),
  },
  'edamame-quinoa-salad': {
    large: require('../../assets/dishes/edamame-quinoa-salad.webp'),
    small: require('../../assets/dishes/edamame-quinoa-salad-small.webp'),
  },
  'egg-tofu-fried-rice': {
    large: require('../../assets/dishes/egg-tofu-fried-rice.webp'),
    small: require('../../assets/dishes/egg-tofu-fried-rice-small.webp'),
  },
  'eggplant-lentil-spaghetti': {
    large: require('../../assets/dishes/eggplant-lentil-spaghetti.webp'),
    small: require('../../assets/dishes/eggplant-lentil-spaghetti-small.webp'),
  },
  'french-toast': {
    large: require('../../assets/dishes/french-toast.webp'),
    small: require('../../assets/dishes/french-toast-small.webp'),
  },
  'ginger-tofu-bowl': {
    large: require('../../assets/dishes/ginger-tofu-bowl.webp'),
    small: require('../../assets/dishes/ginger-tofu-bowl-small.webp'),
  },
  'herb-tomato-omelet': {
    large: require('../../assets/dishes/herb-tomato-omelet.webp'),
    small: require('../../assets/dishes/herb-tomato-omelet-small.webp'),
  },
  'huevos-rancheros': {
    large: require('../../assets/dishes/huevos-rancheros.webp'),
    small: require('../../assets/dishes/huevos-rancheros-small.webp'),
  },
  'lentil-shepherds-pie': {
    large: require('../../assets/dishes/lentil-shepherds-pie.webp'),
    small: require('../../assets/dishes/lentil-shepherds-pie-small.webp'),
  },
  'loaded-sweet-potatoes': {
    large: require('../../assets/dishes/loaded-sweet-potatoes.webp'),
    small: require('../../assets/dishes/loaded-sweet-potatoes-small.webp'),
  },
  'mango-overnight-oats': {
    large: require('../../assets/dishes/mango-overnight-oats.webp'),
    small: require('../../assets/dishes/mango-overnight-oats-small.webp'),
  },
  minestrone: {
    large: require('../../assets/dishes/minestrone.webp'),
    small: require('../../assets/dishes/minestrone-small.webp'),
  },
  'mushroom-bean-pasta': {
    large: require('../../assets/dishes/mushroom-bean-pasta.webp'),
    small: require('../../assets/dishes/mushroom-bean-pasta-small.webp'),
  },
  'mushrooms-eggs-toast': {
    large: require('../../assets/dishes/mushrooms-eggs-toast.webp'),
    small: require('../../assets/dishes/mushrooms-eggs-toast-small.webp'),
  },
  'peanut-banana-toast': {
    large: require('../../assets/dishes/peanut-banana-toast.webp'),
    small: require('../../assets/dishes/peanut-banana-toast-small.webp'),
  },
  'pear-chia-pudding': {
    large: require('../../assets/dishes/pear-chia-pudding.webp'),
    small: require('../../assets/dishes/pear-chia-pudding-small.webp'),
  },
  'pinto-quesadillas': {
    large: require('../../assets/dishes/pinto-quesadillas.webp'),
    small: require('../../assets/dishes/pinto-quesadillas-small.webp'),
  },
  'quinoa-stuffed-peppers': {
    large: require('../../assets/dishes/quinoa-stuffed-peppers.webp'),
    small: require('../../assets/dishes/quinoa-stuffed-peppers-small.webp'),
  },
  'red-lentil-dal': {
    large: require('../../assets/dishes/red-lentil-dal.webp'),
    small: require('../../assets/dishes/red-lentil-dal-small.webp'),
  },
  'ricotta-raspberry-toast': {
    large: require('../../assets/dishes/ricotta-raspberry-toast.webp'),
    small: require('../../assets/dishes/ricotta-raspberry-toast-small.webp'),
  },
  'roasted-carrot-lentil-salad': {
    large: require('../../assets/dishes/roasted-carrot-lentil-salad.webp'),
    small: require('../../assets/dishes/roasted-carrot-lentil-salad-small.webp'),
  },
  'sesame-tofu-noodles': {
    large: require('../../assets/dishes/sesame-tofu-noodles.webp'),
    small: require('../../assets/dishes/sesame-tofu-noodles-small.webp'),
  },
  'sheet-pan-cauliflower': {
    large: require('../../assets/dishes/sheet-pan-cauliflower.webp'),
    small: require('../../assets/dishes/sheet-pan-cauliflower-small.webp'),
  },
  'soba-edamame-salad': {
    large: require('../../assets/dishes/soba-edamame-salad.webp'),
    small: require('../../assets/dishes/soba-edamame-salad-small.webp'),
  },
  'spinach-potato-frittata': {
    large: require('../../assets/dishes/spinach-potato-frittata.webp'),
    small: require('../../assets/dishes/spinach-potato-frittata-small.webp'),
  },
  'squash-kale-salad': {
    large: require('../../assets/dishes/squash-kale-salad.webp'),
    small: require('../../assets/dishes/squash-kale-salad-small.webp'),
  },
  'strawberry-yogurt-bowl': {
    large: require('../../assets/dishes/strawberry-yogurt-bowl.webp'),
    small: require('../../assets/dishes/strawberry-yogurt-bowl-small.webp'),
  },
  'sweet-potato-tacos': {
    large: require('../../assets/dishes/sweet-potato-tacos.webp'),
    small: require('../../assets/dishes/sweet-potato-tacos-small.webp'),
  },
  'tabbouleh-hummus-eggs': {
    large: require('../../assets/dishes/tabbouleh-hummus-eggs.webp'),
    small: require('../../assets/dishes/tabbouleh-hummus-eggs-small.webp'),
  },
  'tempeh-stir-fry': {
    large: require('../../assets/dishes/tempeh-stir-fry.webp'),
    small: require('../../assets/dishes/tempeh-stir-fry-small.webp'),
  },
  'three-bean-chili': {
    large: require('../../assets/dishes/three-bean-chili.webp'),
    small: require('../../assets/dishes/three-bean-chili-small.webp'),
  },
  'tofu-scramble': {
    large: require('../../assets/dishes/tofu-scramble.webp'),
    small: require('../../assets/dishes/tofu-scramble-small.webp'),
  },
};
