import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTier } from '../../hooks/useTier';
import { useRestore } from '../../lib/purchases';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function SubscriptionSettings() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isPro = useTier() === 'pro';
  const restore = useRestore();
  return (
    <Card title="Your plan">
      <AppText>
        {isPro
          ? 'You have Treadcast Pro. Manage or cancel it in your store account.'
          : 'You’re on the free plan.'}
      </AppText>
      <View style={tw`mt-3 gap-2`}>
        {!isPro && <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />}
        <Button
          variant="outline"
          label="Restore purchases"
          isLoading={restore.isPending}
          onPress={() => restore.mutate()}
        />
      </View>
    </Card>
  );
}
