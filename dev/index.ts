import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { cookbookFiles } from '../src/data/cookbookFiles';
import { loadCookbook } from '../src/data/loadCookbook';
import { devServices } from './services';

registerRootComponent(createApp(() => loadCookbook(cookbookFiles), devServices()));
