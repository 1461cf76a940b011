import { requiredContext } from './requiredContext';
import type { Cookbook } from '../domain/content';

export const [CookbookContext, useCookbook] = requiredContext<Cookbook>('cookbook');
