import { registerRootComponent } from 'expo';

import { Repfellow } from './Repfellow';
import { type AppServices, provideServices } from './services';

export function mount(services: AppServices): void {
  provideServices(services);
  registerRootComponent(Repfellow);
}
