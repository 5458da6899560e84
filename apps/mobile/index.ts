import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevicePorts } from '@/adapters';
import { App } from '@/App';
import { createLauncher } from '@/services/launchServices';

const launcher = createLauncher(createDevicePorts());

registerRootComponent(() => createElement(App, { launcher }));
