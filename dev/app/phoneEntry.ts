import 'react-native-get-random-values';
import { registerApp } from '@treadcast/mobile/src/registerApp';
import { readAppConfig } from '@treadcast/mobile/src/services/appConfig';
import { createDeviceServices } from '@treadcast/mobile/src/services/deviceServices';
import { NativeModules } from 'react-native';
import { FakeClock } from '../FakeClock';
import { DEV_API_PORT } from '../ports';
import { FakeBillingService } from './FakeBillingService';
import { followDevClock } from './followDevClock';

// The dev API runs on the same host as the Metro server that sent this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const apiUrl = `http://${metroHost}:${DEV_API_PORT}`;

const deviceServices = createDeviceServices({ ...readAppConfig(), apiUrl });
const clock = new FakeClock();
void followDevClock(deviceServices.http, clock);

registerApp({ ...deviceServices, clock, billing: new FakeBillingService(deviceServices.http) });
