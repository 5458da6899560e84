import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './entry/DevApp';
import { launchDevEnvironment } from './entry/launchDevEnvironment';

const environment = launchDevEnvironment();

registerRootComponent(() => createElement(DevApp, { environment }));
