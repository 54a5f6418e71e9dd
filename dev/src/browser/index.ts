import { mount } from '@repfellow/app/src/mount';

import { browserServices } from './services';

mount(browserServices());
