import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCachedNetworks, useNetworkSearch } from '../../lib/networks';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import type { NetworkSelection } from '../network/NetworkSplitView';
import { ListNotices } from './ListNotices';
import { NetworkSummaryList } from './NetworkSummaryList';

interface SearchResultsProps {
  searchText: string;
  selection: NetworkSelection;
}

export function SearchResults({ searchText, selection }: SearchResultsProps) {
  const query = useNetworkSearch(searchText);
  const cachedNetworks = useCachedNetworks(query.isOffline && !query.data);

  function renderEmptyState() {
    if (query.data) {
      return (
        <EmptyState
          Icon={SearchX}
          title="No networks found."
          message="Try a town nearby. Treadcast covers the US and Canada."
        />
      );
    }
    if (query.error) {
      return (
        <EmptyState
          Icon={WifiOff}
          title="Can’t search right now"
          message="Check your connection, then retry."
        />
      );
    }
    return <LoadingState message="Searching…" />;
  }

  return (
    <NetworkSummaryList
      data={query.data?.networks ?? cachedNetworks}
      isOffline={query.isOffline}
      selection={selection}
      ListHeaderComponent={
        <ListNotices query={query} hasCachedNetworks={cachedNetworks.length > 0} />
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
