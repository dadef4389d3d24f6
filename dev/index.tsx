import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulateTextScale } from './browser/emulateTextScale';
import { keepInputFocusOnPress } from './browser/keepInputFocusOnPress';

keepInputFocusOnPress();
emulateTextScale();

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
