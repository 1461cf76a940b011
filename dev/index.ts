import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { cookbookFiles } from '../src/data/cookbookFiles';
import { loadCookbook } from '../src/data/loadCookbook';
import { createDevServices } from './services';

registerRootComponent(createApp(() => loadCookbook(cookbookFiles), createDevServices()));
