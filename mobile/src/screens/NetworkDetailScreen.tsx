import { NetworkDetail } from '../components/detail/NetworkDetail';
import type { RootScreenProps } from '../navigation/types';

export function NetworkDetailScreen({ navigation, route }: RootScreenProps<'NetworkDetail'>) {
  return (
    <NetworkDetail key={route.params.networkId} {...route.params} onBack={navigation.goBack} />
  );
}
