import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/theme';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { Product } from '@/services/billing/types';
import { tw } from '@/styles/tw';

import { NoticeCard } from './NoticeCard';
import type { BillingRequest } from './useBillingRequest';

const PLANS = {
  lifetime: { action: 'buyLifetime', title: 'Buy once', detail: 'Share with your family' },
  yearly: { action: 'buyYearly', title: 'Yearly', detail: 'Renews every year' },
} as const;

const CARD_STYLE = tw`min-h-25 flex-1 rounded-group bg-card`;

/** The plans that the store sells and that would add to the current tier. */
export function PlanOptions({ request }: { request: BillingRequest }) {
  const { billing } = useAppContainer().services;
  const { tier } = useEntitlement().entitlement;
  const products = useQuery({
    queryKey: ['products'],
    // An unavailable store is an ordinary state, and a failed query is reported as an error.
    queryFn: () => billing.getProducts().catch(() => []),
    enabled: tier !== 'lifetime',
    gcTime: 0,
  });

  if (tier === 'lifetime') {
    return null;
  }
  if (products.isPending) {
    return (
      <Skeleton style={tw`flex-row gap-3`}>
        <View style={CARD_STYLE} />
        <View style={CARD_STYLE} />
      </Skeleton>
    );
  }
  if (!products.data?.length) {
    return (
      <NoticeCard
        icon="storefront-outline"
        title="Store unavailable"
        detail="Pro can’t be bought right now."
      >
        <IconButton
          icon="refresh"
          label="Check the store again"
          onPress={() => void products.refetch()}
        />
      </NoticeCard>
    );
  }
  return (
    <View style={tw`flex-row gap-3`}>
      {products.data
        .filter(({ plan }) => plan !== tier)
        .map(product => (
          <PlanCard key={product.plan} product={product} request={request} />
        ))}
    </View>
  );
}

function PlanCard({ product, request }: { product: Product; request: BillingRequest }) {
  const { action, title, detail } = PLANS[product.plan];
  const isBusy = request.pendingAction === action;
  const { tier, trialUsed } = useEntitlement().entitlement;
  // With no trial left to offer, the page has no other main action.
  const isMainAction = product.plan === 'lifetime' && tier === 'free' && trialUsed;

  return (
    <Touchable
      aria-label={`${title}, ${product.price}. ${detail}`}
      aria-busy={isBusy}
      onPress={() => request.runAction(action)}
      style={[
        CARD_STYLE,
        tw`gap-0.5 border border-track px-3.5 py-3`,
        isMainAction && tw`border-accent bg-accent`,
      ]}
    >
      <AppText variant="label" isBold>
        {title}
      </AppText>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={tw`text-2xl`}>
        {product.price}
      </AppText>
      <AppText variant="caption" color={isMainAction ? 'primary' : 'secondary'}>
        {detail}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-hidden color={palette.primary} style={tw`absolute right-3 top-3`} />
      )}
    </Touchable>
  );
}
