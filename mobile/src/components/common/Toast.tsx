import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 72;

export function Toast() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const bottom = insets.bottom + TAB_BAR_CLEARANCE;
  return (
    <View style={tw.style('pointer-events-none absolute inset-x-4 items-center', { bottom })}>
      <View style={tw`rounded-2xl bg-foreground px-4 py-3`} testID="toast">
        <AppText color="background">{toast.message}</AppText>
      </View>
    </View>
  );
}
