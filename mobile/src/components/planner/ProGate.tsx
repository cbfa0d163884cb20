import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTier } from '../../hooks/useTier';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface ProGateProps {
  /** Describes the feature to a user on the free tier. */
  message: string;
  children: ReactNode;
}

export function ProGate({ message, children }: ProGateProps) {
  const navigation = useNavigation();
  if (useTier() === 'pro') {
    return children;
  }
  return (
    <ScrollContent>
      <EmptyState Icon={Lock} title="Part of Treadcast Pro" message={message}>
        <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    </ScrollContent>
  );
}
