import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { NetworkDetailParams } from '../../navigation/types';
import { useTheme } from '../../styles/theme';
import { EmptyState } from '../common/EmptyState';
import { NetworkDetail } from '../detail/NetworkDetail';

export interface NetworkSelection {
  selectedNetworkId: string | undefined;
  openNetwork(params: NetworkDetailParams): void;
}

interface NetworkSplitViewProps {
  /** Renders the list's screen. */
  children(selection: NetworkSelection): ReactNode;
}

/**
 * Opens a network beside the list in a wide window, and as its own screen in a narrow one. If the
 * window narrows, an open detail stays mounted and covers the list, so its chart keeps its state.
 */
export function NetworkSplitView({ children }: NetworkSplitViewProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [detailParams, setDetailParams] = useState<NetworkDetailParams | null>(null);
  const isListHidden = !isWide && detailParams !== null;

  function openNetwork(params: NetworkDetailParams) {
    if (isWide) {
      setDetailParams(params);
    } else {
      navigation.navigate('NetworkDetail', params);
    }
  }

  useFocusEffect(
    useCallback(() => {
      if (isListHidden) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          setDetailParams(null);
          return true;
        });
        return () => subscription.remove();
      }
    }, [isListHidden]),
  );

  const listClasses = isWide ? 'w-2/5 min-w-80 max-w-md border-r border-outline' : 'flex-1';
  return (
    <View style={tw`flex-1 flex-row bg-background`}>
      <View style={tw.style(listClasses, isListHidden && 'hidden')}>
        {children({ selectedNetworkId: detailParams?.networkId, openNetwork })}
      </View>
      {detailParams && (
        <NetworkDetail
          key={detailParams.networkId}
          {...detailParams}
          onBack={isListHidden ? () => setDetailParams(null) : undefined}
        />
      )}
      {isWide && !detailParams && (
        <View style={tw`flex-1`}>
          <EmptyState
            Icon={Mountain}
            title="Pick a network"
            message="Its verdict, chart and forecast show here."
          />
        </View>
      )}
    </View>
  );
}
