import { AppRegistry } from 'react-native';
import { App } from './App';
import type { Services } from './services/types';

/** Registers the root component under the name that the native projects start. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent('Treadcast', () => () => <App services={services} />);
}
