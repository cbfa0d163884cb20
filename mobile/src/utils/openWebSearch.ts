import { Linking, Platform } from 'react-native';

/** Searches with the provider that is set on the phone. Rejects if no app handles the search. */
export function openWebSearch(query: string): Promise<unknown> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.intent.action.WEB_SEARCH', [{ key: 'query', value: query }])
    : Linking.openURL(`x-web-search://?${encodeURIComponent(query)}`);
}
