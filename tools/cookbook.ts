import days from '../src/data/days.json';
import { ingredients } from '../src/data/ingredients';
import { loadCookbook } from '../src/data/loadCookbook';
import { recipes } from '../src/data/recipes';

// Only the app's bundler can load the picture files, and tools do not need them.
const pictures = Object.fromEntries(
  recipes.map(({ imageAsset }) => [imageAsset, { large: 0, small: 0 }]),
);

export const cookbook = loadCookbook({ days, recipes, ingredients, pictures });
