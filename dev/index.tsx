import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulateTextScale } from './browser/emulateTextScale';
import { keepInputFocusOnPress } from './browser/keepInputFocusOnPress';

// Detaches inactive tabs, which is the default on a phone.
enableScreens();
keepInputFocusOnPress();
emulateTextScale();

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
