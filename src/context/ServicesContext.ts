import { requiredContext } from './requiredContext';
import type { Services } from '../services/services';

export const [ServicesContext, useServices] = requiredContext<Services>('services');
