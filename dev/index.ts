import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { devServices } from './services';
import { cookbookFiles } from '../src/data/cookbookFiles';
import { loadCookbook } from '../src/data/loadCookbook';

registerRootComponent(createApp(loadCookbook(cookbookFiles), devServices()));
