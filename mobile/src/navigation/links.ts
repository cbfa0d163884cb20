import { CommonActions, useNavigation } from '@react-navigation/native';
import { APP_URL_PREFIX, networkIdSchema } from '@treadcast/common';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../stores/toastStore';
import type { RootRoute } from './types';

/** Any app can send a link, so only its path is read. Returns null for an unknown path. */
function parseLink(url: string): RootRoute | null {
  const path = url.slice(APP_URL_PREFIX.length).replace(/\/?([?#].*)?$/, '');
  switch (path) {
    case '':
      return { name: 'Tabs' };
    case 'roundup':
      return { name: 'Roundup' };
    case 'watched':
      return { name: 'Tabs', params: { screen: 'Watched' } };
    case 'watched/summary':
      return { name: 'WatchSummary' };
  }
  const networkId = networkIdSchema.safeParse(/^networks\/(.*)$/.exec(path)?.[1]).data;
  return networkId ? { name: 'NetworkDetail', params: { networkId } } : null;
}

/** Opens the link or notification that launched the app, and each later one, above the tabs. */
export function useLinks(initialUrl: string | undefined): void {
  const navigation = useNavigation();
  const { notifier, crashReporter } = useServices();

  useEffect(() => {
    function openUrl(url: string | null) {
      if (!url?.startsWith(APP_URL_PREFIX)) {
        return;
      }
      const route = parseLink(url);
      if (route) {
        navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
      } else {
        showToast('That link doesn’t lead anywhere in Treadcast.');
      }
    }

    let hasPressedNotification = false;
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromPresses = notifier.onPress(url => {
      hasPressedNotification = true;
      openUrl(url);
    });
    // When Android recreates the activity for a press, its intent still holds an earlier link.
    Promise.resolve(initialUrl ?? Linking.getInitialURL()).then(
      url => !hasPressedNotification && openUrl(url),
      error => crashReporter.recordError(error),
    );
    return () => {
      linkSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [navigation, notifier, crashReporter, initialUrl]);
}
