import type { Cookbook } from '../domain/content';
import { requiredContext } from './requiredContext';

export const [CookbookContext, useCookbook] = requiredContext<Cookbook>('cookbook');
