import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { showToast } from '../../stores/toastStore';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  label: string;
  /** A URL, or a function that opens another app and rejects if it can't. */
  target: string | (() => Promise<unknown>);
}

export function ExternalLink({ label, target }: ExternalLinkProps) {
  const { tw, colors } = useTheme();

  function openTarget() {
    const result = typeof target === 'string' ? Linking.openURL(target) : target();
    result.catch(() => showToast('No app on this phone can open that link.'));
  }

  return (
    <Touchable role="link" onPress={openTarget} style={tw`flex-row items-center gap-2 py-2`}>
      <AppText variant="strong" color="accent" style={tw`shrink`}>
        {label}
      </AppText>
      <ExternalLinkIcon size={16} color={colors.accent} />
    </Touchable>
  );
}
