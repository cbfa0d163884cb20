import type { Reading } from '@treadcast/common';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { getRejectionCode } from '../../lib/api';
import type { ApiQuery } from '../../lib/useApiQuery';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';

/** The codes for an id that is unknown, is malformed, or changes the request's path. */
const UNKNOWN_NETWORK_CODES = ['NETWORK_NOT_FOUND', 'INVALID_REQUEST', 'NOT_FOUND'];

export function isUnknownNetworkError(error: Error | null): boolean {
  return UNKNOWN_NETWORK_CODES.includes(getRejectionCode(error) ?? '');
}

/** Says why there is no chart. */
export function DetailEmptyState({ query }: { query: ApiQuery<Reading> }) {
  if (isUnknownNetworkError(query.error)) {
    return (
      <EmptyState
        Icon={MapPinOff}
        title="We can’t find that network"
        message="The link may be wrong, or the network is no longer listed. Search for it by name in Nearby."
      />
    );
  }
  if (query.data) {
    return (
      <EmptyState
        Icon={Hourglass}
        title="No estimate yet"
        message="There’s no recent weather for this network. Pull down to check again."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        Icon={CloudOff}
        title="Nothing saved for this network"
        message="Once it has loaded, it stays on your phone for when you have no signal."
      />
    );
  }
  return <LoadingState message="Checking the trails…" />;
}
