import type { Network } from '@treadcast/common';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { DISCLAIMER, WEATHER_CREDIT } from '../../utils/legalText';
import { openWebSearch } from '../../utils/openWebSearch';
import { AppText } from '../common/AppText';
import { ExternalLink } from '../common/ExternalLink';

export function DetailFooter({ network }: { network: Network }) {
  const { tw } = useTheme();
  const { name, town, region, landManager, statusUrl } = network;
  return (
    <View style={tw`px-1 pt-1`}>
      <AppText variant="caption">{DISCLAIMER}</AppText>
      {landManager !== null && (
        <AppText variant="caption" color="foreground" style={tw`mt-2`}>
          Land manager: {landManager}
        </AppText>
      )}
      <ExternalLink
        label={statusUrl ? 'Check with the land manager' : 'Search for closures and trail status'}
        target={statusUrl ?? (() => openWebSearch(`${name} ${town} ${region} trail status`))}
      />
      <ExternalLink label={WEATHER_CREDIT.label} target={WEATHER_CREDIT.url} />
    </View>
  );
}
