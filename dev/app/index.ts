import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPhoneRoot } from './src/preview/createPhoneRoot';
import { PreviewPage } from './src/preview/PreviewPage';

const MAX_PHONE_WIDTH = 600;

// A wide window shows controls beside narrow iframes, each of which loads this entry as a phone.
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PreviewPage : createPhoneRoot());
