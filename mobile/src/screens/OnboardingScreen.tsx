import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Screen } from '../components/common/Screen';
import { OnboardingStep, type OnboardingContent } from '../components/onboarding/OnboardingStep';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { completeOnboarding } from '../stores/settingsStore';
import { DISCLAIMER } from '../utils/legalText';

interface Step extends OnboardingContent {
  requestPermission?(services: Services): Promise<unknown>;
}

const STEPS: Step[] = [
  {
    Icon: CloudSunRain,
    title: 'Dry enough to ride?',
    paragraphs: ['See how wet your trails are, and when they’ll be ready.', DISCLAIMER],
    confirmLabel: 'Got it',
  },
  {
    Icon: MapPin,
    title: 'Find trails near you',
    paragraphs: [
      'Your approximate location is enough. Without it, you can still search by name or town.',
    ],
    confirmLabel: 'Use my location',
    requestPermission: ({ location }) => location.requestPermission(),
  },
  {
    Icon: Bell,
    title: 'Know when it’s ready',
    paragraphs: ['Watch a network, and get an alert when it dries out. No account needed.'],
    confirmLabel: 'Turn on alerts',
    requestPermission: ({ push }) => push.requestPermission(),
  },
];

export function OnboardingScreen() {
  const services = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex]!;

  function advanceStep() {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      completeOnboarding(services.locale);
    }
  }

  const confirmation = useMutation({
    mutationFn: async () => step.requestPermission?.(services),
    onSettled: advanceStep,
  });

  return (
    <Screen
      title="Treadcast"
      subtitle={`Step ${stepIndex + 1} of ${STEPS.length}`}
      testID="onboarding-screen"
    >
      <OnboardingStep
        key={stepIndex}
        content={step}
        isConfirming={confirmation.isPending}
        onConfirm={() => confirmation.mutate()}
        onSkip={advanceStep}
      />
    </Screen>
  );
}
