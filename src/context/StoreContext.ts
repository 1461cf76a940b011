import type { Store } from '../store/store';
import { requiredContext } from './requiredContext';

export const [StoreContext, useStore] = requiredContext<Store>('store');
