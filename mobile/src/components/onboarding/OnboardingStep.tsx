import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';

export interface OnboardingContent {
  Icon: LucideIcon;
  title: string;
  paragraphs: string[];
  confirmLabel: string;
}

interface OnboardingStepProps {
  content: OnboardingContent;
  isConfirming: boolean;
  onConfirm(): void;
  onSkip(): void;
}

export function OnboardingStep({ content, isConfirming, onConfirm, onSkip }: OnboardingStepProps) {
  const { tw, colors } = useTheme();
  const { Icon, title, paragraphs, confirmLabel } = content;
  return (
    <ScrollContent>
      <View style={tw`w-full max-w-md grow gap-2 self-center px-2`}>
        <View style={tw`grow items-center justify-center gap-4 py-4`}>
          <View style={tw`mb-2 rounded-full bg-selected p-8`}>
            <Icon size={56} strokeWidth={1.5} color={colors.accent} />
          </View>
          <AppText variant="title" role="heading" style={tw`text-center`}>
            {title}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="muted" style={tw`text-center`}>
              {paragraph}
            </AppText>
          ))}
        </View>
        <Button label={confirmLabel} isLoading={isConfirming} onPress={onConfirm} />
        <Button variant="text" label="Skip" disabled={isConfirming} onPress={onSkip} />
      </View>
    </ScrollContent>
  );
}
