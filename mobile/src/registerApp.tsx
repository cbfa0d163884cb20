import { AppRegistry } from 'react-native';
import { App, type AppProps } from './App';
import { registerBackgroundSync } from './lib/backgroundSync';
import type { Services } from './services/types';

/** Registers the background task, and the root component that the native projects start. */
export function registerApp(services: Services): void {
  function Root({ initialUrl }: Pick<AppProps, 'initialUrl'>) {
    return <App services={services} initialUrl={initialUrl} />;
  }

  registerBackgroundSync(services);
  AppRegistry.registerComponent('Treadcast', () => Root);
}
