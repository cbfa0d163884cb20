import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { Screen } from '../components/common/Screen';
import { NearbyList } from '../components/nearby/NearbyList';
import { SearchField } from '../components/nearby/SearchField';
import { SearchResults } from '../components/nearby/SearchResults';
import { NetworkSplitView } from '../components/network/NetworkSplitView';
import { SettingsButton } from '../components/settings/SettingsButton';

const SEARCH_DEBOUNCE_MS = 300;

export function NearbyScreen() {
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <NetworkSplitView>
      {selection => (
        <Screen title="Nearby" headerAction={<SettingsButton />} testID="nearby-screen">
          <SearchField value={inputText} onChange={setInputText} />
          {searchText === '' ? (
            <NearbyList selection={selection} />
          ) : (
            <SearchResults searchText={searchText} selection={selection} />
          )}
        </Screen>
      )}
    </NetworkSplitView>
  );
}
