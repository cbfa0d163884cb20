import type { ViewProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface DetailCardProps extends ViewProps {
  title: string;
  subtitle: string;
}

/** A card in a wrapping row, which holds two of them where the pane is wide enough. */
export function DetailCard({ subtitle, children, ...cardProps }: DetailCardProps) {
  const { tw } = useTheme();
  const basisClass = useIsLargeText() ? 'basis-full' : 'basis-72';
  return (
    <Card style={tw`shrink grow pb-2 ${basisClass}`} {...cardProps}>
      <AppText variant="caption" style={tw`-mt-2 mb-2`}>
        {subtitle}
      </AppText>
      {children}
    </Card>
  );
}
