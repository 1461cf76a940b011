import appleBakedOats from './apple-baked-oats.json';
import avocadoBeanToast from './avocado-bean-toast.json';
import bakedFalafel from './baked-falafel.json';
import bananaWalnutPorridge from './banana-walnut-porridge.json';
import barleyRisotto from './barley-risotto.json';
import blueberryOatPancakes from './blueberry-oat-pancakes.json';
import broccoliPeaSoup from './broccoli-pea-soup.json';
import carrotLentilSoup from './carrot-lentil-soup.json';
import chanaMasala from './chana-masala.json';
import chickpeaFetaBowl from './chickpea-feta-bowl.json';
import chickpeaShakshuka from './chickpea-shakshuka.json';
import edamameQuinoaSalad from './edamame-quinoa-salad.json';
import eggTofuFriedRice from './egg-tofu-fried-rice.json';
import eggplantLentilSpaghetti from './eggplant-lentil-spaghetti.json';
import frenchToast from './french-toast.json';
import gingerTofuBowl from './ginger-tofu-bowl.json';
import herbTomatoOmelet from './herb-tomato-omelet.json';
import huevosRancheros from './huevos-rancheros.json';
import lentilShepherdsPie from './lentil-shepherds-pie.json';
import loadedSweetPotatoes from './loaded-sweet-potatoes.json';
import mangoOvernightOats from './mango-overnight-oats.json';
import minestrone from './minestrone.json';
import mushroomBeanPasta from './mushroom-bean-pasta.json';
import mushroomsEggsToast from './mushrooms-eggs-toast.json';
import peanutBananaToast from './peanut-banana-toast.json';
import pearChiaPudding from './pear-chia-pudding.json';
import pintoQuesadillas from './pinto-quesadillas.json';
import quinoaStuffedPeppers from './quinoa-stuffed-peppers.json';
import redLentilDal from './red-lentil-dal.json';
import ricottaRaspberryToast from './ricotta-raspberry-toast.json';
import roastedCarrotLentilSalad from './roasted-carrot-lentil-salad.json';
import sesameTofuNoodles from './sesame-tofu-noodles.json';
import sheetPanCauliflower from './sheet-pan-cauliflower.json';
import sobaEdamameSalad from './soba-edamame-salad.json';
import spinachPotatoFrittata from './spinach-potato-frittata.json';
import squashKaleSalad from './squash-kale-salad.json';
import strawberryYogurtBowl from './strawberry-yogurt-bowl.json';
import sweetPotatoTacos from './sweet-potato-tacos.json';
import tabboulehHummusEggs from './tabbouleh-hummus-eggs.json';
import tempehStirFry from './tempeh-stir-fry.json';
import threeBeanChili from './three-bean-chili.json';
import tofuScramble from './tofu-scramble.json';

export const recipes = [
  appleBakedOats,
  avocadoBeanToast,
  bakedFalafel,
  bananaWalnutPorridge,
  barleyRisotto,
  blueberryOatPancakes,
  broccoliPeaSoup,
  carrotLentilSoup,
  chanaMasala,
  chickpeaFetaBowl,
  chickpeaShakshuka,
  edamameQuinoaSalad,
  eggTofuFriedRice,
  eggplantLentilSpaghetti,
  frenchToast,
  gingerTofuBowl,
  herbTomatoOmelet,
  huevosRancheros,
  lentilShepherdsPie,
  loadedSweetPotatoes,
  mangoOvernightOats,
  minestrone,
  mushroomBeanPasta,
  mushroomsEggsToast,
  peanutBananaToast,
  pearChiaPudding,
  pintoQuesadillas,
  quinoaStuffedPeppers,
  redLentilDal,
  ricottaRaspberryToast,
  roastedCarrotLentilSalad,
  sesameTofuNoodles,
  sheetPanCauliflower,
  sobaEdamameSalad,
  spinachPotatoFrittata,
  squashKaleSalad,
  strawberryYogurtBowl,
  sweetPotatoTacos,
  tabboulehHummusEggs,
  tempehStirFry,
  threeBeanChili,
  tofuScramble,
];
