import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons below the message. */
  children?: ReactNode;
}

export function EmptyState({ Icon, title, message, children }: EmptyStateProps) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`w-full max-w-md grow justify-center gap-2 self-center px-4 py-6`}>
      <View style={tw`mb-2 self-center rounded-full bg-selected p-4`}>
        <Icon size={32} color={colors.accent} />
      </View>
      <AppText variant="heading" role="heading" style={tw`text-center`}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" style={tw`text-center`}>
          {message}
        </AppText>
      )}
      <View style={tw`mt-2 max-w-full gap-2 self-center`}>{children}</View>
    </View>
  );
}
