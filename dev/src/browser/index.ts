import { mount } from '@repfellow/app/src/mount';
import { registerRootComponent } from 'expo';

import { keepCoveredScreensLaidOut } from './coveredScreens';
import { browserServices } from './services';
import { Workbench } from './workbench/Workbench';

const WIDE_WINDOW = 760;

// Otherwise the page behind the app, and its scroll bars, are white.
document.documentElement.style.colorScheme = 'dark';

// The workbench shows this same page in a frame as wide as a phone.
if (window.innerWidth >= WIDE_WINDOW) {
  registerRootComponent(Workbench);
} else {
  keepCoveredScreensLaidOut();
  mount(browserServices());
}
