import { formatMoney } from '@social-commerce/domain/money/amount';
import {
  newPromotionSchema,
  type NewPromotion,
  type Quote,
} from '@social-commerce/domain/promotions/schemas';
import {
  MAX_PROMOTION_DAYS,
  priceFor,
  TIER_SHARES,
  tierSchema,
} from '@social-commerce/domain/promotions/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCreatePromotionMutation } from '@/api/promotions';
import { FormNotice } from '@/components/forms/FormNotice';
import { AdCard } from '@/components/sponsored/AdCard';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useOfflineCause, useOnline } from '@/hooks/useOnline';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';
import { plural } from '@/lib/plural';

import { AuctionEndWarning } from './AuctionEndWarning';
import { TIER_LABELS } from './promotionWords';

const USUAL_DURATIONS = [3, 7, MAX_PROMOTION_DAYS].map((days) => ({
  value: String(days),
  label: plural(days, 'day'),
}));

interface Props {
  quote: Quote;
  terms: Pick<NewPromotion, 'tier' | 'days'>;
  onSubmitted: (promotionId: string) => void;
}

export function PromoteForm({ quote, terms, onSubmitted }: Props): ReactElement {
  const { targetType, targetId, preview, currency, pricesPerDay } = quote;
  const online = useOnline();
  const offlineCause = useOfflineCause();
  const toast = useToast();
  const [create] = useCreatePromotionMutation();
  const form = useSchemaForm({
    schema: newPromotionSchema,
    initialValues: terms,
    toInput: (values) => ({ targetType, targetId, ...values }),
    onSubmit: async (body, { clientId }) => {
      const { id } = await create({ body: { ...body, clientId } }).unwrap();
      toast('Sent for review');
      onSubmitted(id);
    },
  });
  const { tier, days } = form.values;

  const footer = (
    <>
      <FormNotice form={form} />
      {!online && (
        <Notice tone="warning" message={`${offlineCause} You can submit when the connection is back.`} />
      )}
      <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="small" tone="secondary">
          Total, billed outside the app
        </Text>
        <Text variant="heading" tabular>
          {formatMoney(priceFor(pricesPerDay[tier], days), currency)}
        </Text>
      </View>
      <Button label="Submit for review" disabled={!online} loading={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen scroll header={<FormHeader title="Promote" />} footer={footer}>
      {quote.guardianMustAgree && (
        <Notice
          icon="family-restroom"
          title="Ask a parent or guardian first"
          message="This costs real money, so they must agree to the bill. Your ad won't show your age."
        />
      )}
      <Section title="Budget">
        <View role="radiogroup" aria-label="Budget" className="gap-2">
          {tierSchema.options.map((option) => (
            <OptionCard
              key={option}
              title={`${TIER_LABELS[option]} · ${formatMoney(pricesPerDay[option], currency)} a day`}
              description={
                option === 'small'
                  ? 'Takes its turn among the other ads'
                  : `Picked ${TIER_SHARES[option]} times as often as Small`
              }
              selected={option === tier}
              onPress={() => form.set('tier', option)}
            />
          ))}
        </View>
      </Section>
      <Section title="Duration">
        <Stepper
          label="Days"
          description="Counted from approval"
          value={days}
          max={MAX_PROMOTION_DAYS}
          onChange={(next) => form.set('days', next)}
        />
        <ChipGroup
          label="Usual durations"
          options={USUAL_DURATIONS}
          value={String(days)}
          onChange={(next) => form.set('days', Number(next))}
        />
        {preview.type === 'listing' && preview.listing.type === 'auction' && (
          <AuctionEndWarning listing={preview.listing} days={days} />
        )}
      </Section>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="subheading">
          Preview
        </Text>
        <Text variant="small" tone="secondary">
          {targetType === 'listing' ? 'It shows in Home and in the Market.' : 'It shows in Home.'}
        </Text>
      </View>
      <AdCard advertiser={quote.advertiser} preview={preview} />
      <Text variant="small" tone="secondary">
        A moderator checks it first, and again if you edit its text or pictures. You can stop at any time, and
        are billed only for the days that began. No number of views is promised.
      </Text>
    </Screen>
  );
}
