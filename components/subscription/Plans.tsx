import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStoreRequest } from '../../hooks/useSubscription';
import type { Period } from '../../lib/subscription/billing';
import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Loading } from '../Loaded';
import { RadioRow } from '../RadioRow';
import { StoreMessage } from './StoreMessage';

const PLAN_NAMES: Record<Period, string> = { month: 'Monthly', year: 'Annual' };

export function Plans(): ReactNode {
  const { billing } = useServices();
  const query = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const request = useStoreRequest();
  const [period, setPeriod] = useState<Period>('month');
  const products = query.data ?? [];
  const chosen = products.find((product) => product.period === period) ?? products.at(0);
  const isRestoring = request.isPending && request.variables === 'restore';

  return (
    <>
      {query.isFetching && <Loading />}
      {!query.isFetching && !chosen && (
        <>
          <AppText role="alert">
            The store has no plans to show right now. Check your connection.
          </AppText>
          <Button label="Try again" onPress={query.refetch} />
        </>
      )}
      {products.map((product) => (
        <RadioRow
          key={product.id}
          title={`${product.price} a ${product.period}`}
          detail={PLAN_NAMES[product.period]}
          checked={product === chosen}
          onPress={() => setPeriod(product.period)}
        />
      ))}
      <StoreMessage request={request} />
      {chosen && (
        <Button
          label={`Buy for ${chosen.price} a ${chosen.period}`}
          disabled={request.isPending}
          busy={request.isPending && !isRestoring}
          onPress={() => request.mutate({ buy: chosen.id })}
        />
      )}
      <Button
        tone="plain"
        label="Restore purchases"
        disabled={request.isPending}
        busy={isRestoring}
        onPress={() => request.mutate('restore')}
      />
    </>
  );
}
