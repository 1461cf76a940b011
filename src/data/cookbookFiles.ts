import days from './days.json';
import { ingredients } from './ingredients';
import type { CookbookFiles } from './loadCookbook';
import { pictures } from './pictures';
import { recipes } from './recipes';

export const cookbookFiles: CookbookFiles = { days, recipes, ingredients, pictures };
