// uuid needs this polyfill for `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { registerApp } from './src/registerApp';
import { readAppConfig } from './src/services/appConfig';
import { createDeviceServices } from './src/services/deviceServices';

registerApp(createDeviceServices(readAppConfig()));
