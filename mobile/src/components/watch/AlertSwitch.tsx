import { useNavigation } from '@react-navigation/native';
import type { AlertFlags } from '@treadcast/common';
import { useTier } from '../../hooks/useTier';
import { useNotificationPermission } from '../../lib/notificationPermission';
import { SwitchRow } from '../common/SwitchRow';

interface AlertOption {
  flag: keyof AlertFlags;
  label: string;
  description: string;
  requiresPro: boolean;
}

export const ALERT_OPTIONS: AlertOption[] = [
  {
    flag: 'readyAlert',
    label: 'Ready to ride',
    description: 'When a watched network becomes rideable',
    requiresPro: false,
  },
  {
    flag: 'primeAlert',
    label: 'PRIME alert',
    description: 'When it reaches PRIME',
    requiresPro: true,
  },
  {
    flag: 'rainWarning',
    label: 'Rain warning',
    description: 'When it’s rideable and rain is due within a day',
    requiresPro: true,
  },
];

interface AlertSwitchProps {
  label: string;
  description?: string;
  requiresPro: boolean;
  /** False for a setting that also has an effect without notifications. */
  requiresPermission?: boolean;
  value: boolean;
  onChange(value: boolean): void;
}

/** Disabled while notifications are denied. On the free tier, a Pro alert opens the Paywall. */
export function AlertSwitch({
  label,
  description,
  requiresPro,
  requiresPermission = true,
  value,
  onChange,
}: AlertSwitchProps) {
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const isLocked = useTier() === 'free' && requiresPro;

  function handleChange(newValue: boolean) {
    // The server stores a Pro flag on any tier, so it takes effect with the purchase.
    if (newValue !== value) {
      onChange(newValue);
    }
    if (isLocked) {
      navigation.navigate('Paywall');
    }
  }

  return (
    <SwitchRow
      label={isLocked ? `${label} (Pro)` : label}
      description={description}
      value={value && !isLocked}
      disabled={requiresPermission && permission === 'denied'}
      onChange={handleChange}
    />
  );
}
