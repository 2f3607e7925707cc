import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { provideAdapters } from '@/device/adapters';
import { productionAdapters } from '@/device/productionAdapters';
import { App } from './App';

// A background task runs without any component, and needs them too.
provideAdapters(productionAdapters);

registerRootComponent(() => createElement(App, { adapters: productionAdapters }));
