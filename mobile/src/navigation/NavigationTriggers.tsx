import { useNavigation } from '@react-navigation/native';
import { isWatchSelectionRequired } from '@treadcast/common';
import { useEffect } from 'react';
import { useTier } from '../hooks/useTier';
import { useWatchList } from '../hooks/useWatchList';
import { useEntitlementQuery } from '../lib/entitlement';
import { useLinks } from './links';

/** Prompts once per launch. It waits for the server, since an expired cache may have been renewed. */
function useLapsePrompt(): void {
  const navigation = useNavigation();
  const isLapseConfirmed = useEntitlementQuery().data?.pro === false;
  const shouldPrompt = isWatchSelectionRequired(useWatchList(), useTier()) && isLapseConfirmed;
  useEffect(() => {
    if (shouldPrompt) {
      navigation.navigate('WatchSelection');
    }
  }, [navigation, shouldPrompt]);
}

/** The navigation that no screen starts. Mount it once the navigator is ready. */
export function NavigationTriggers({ initialUrl }: { initialUrl?: string }) {
  useLinks(initialUrl);
  useLapsePrompt();
  return null;
}
