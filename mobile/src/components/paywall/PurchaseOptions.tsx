import { useState } from 'react';
import { View } from 'react-native';
import {
  PURCHASES_UNAVAILABLE_MESSAGE,
  useProducts,
  usePurchase,
  useRestore,
  type PurchaseStatus,
} from '../../lib/purchases';
import { useTheme } from '../../styles/theme';
import { ActionNotice } from '../common/ActionNotice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { RadioCard } from '../common/RadioCard';

export function PurchaseOptions({ onResult }: { onResult(status: PurchaseStatus): void }) {
  const { tw } = useTheme();
  const { data: products, isFetching, refetch } = useProducts();
  const purchase = usePurchase();
  const restore = useRestore();
  const [checkedId, setCheckedId] = useState<string>();

  if (!products) {
    return isFetching ? (
      <LoadingState message="Loading prices…" />
    ) : (
      <ActionNotice
        message="Can’t reach the store."
        actionLabel="Try again"
        onAction={() => refetch()}
      />
    );
  }
  const checkedProduct = products.find(product => product.id === checkedId) ?? products[0];
  if (!checkedProduct) {
    return (
      <Card style={tw`border-0 bg-warning`}>
        <AppText>{PURCHASES_UNAVAILABLE_MESSAGE}</AppText>
      </Card>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={tw`gap-2`}>
        {products.map(product => (
          <RadioCard
            key={product.id}
            label={product.title}
            detail={`${product.price} a ${product.period}`}
            isChecked={product === checkedProduct}
            onPress={() => setCheckedId(product.id)}
          />
        ))}
      </View>
      <Button
        label="Subscribe"
        isLoading={purchase.isPending}
        disabled={restore.isPending}
        onPress={() => purchase.mutate(checkedProduct.id, { onSuccess: onResult })}
      />
      <AppText variant="caption" style={tw`text-center`}>
        Renews at {checkedProduct.price} a {checkedProduct.period} until you cancel in your store
        account.
      </AppText>
      <Button
        variant="text"
        label="Restore purchases"
        isLoading={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: onResult })}
      />
    </>
  );
}
