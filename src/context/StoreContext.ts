import { requiredContext } from './requiredContext';
import type { Store } from '../store/store';

export const [StoreContext, useStore] = requiredContext<Store>('store');
