import { lotEndMs } from '@social-commerce/domain/yard-sales/new-yard-sale';
import type { ReactElement } from 'react';

import { FormNotice } from '@/components/forms/FormNotice';
import { discardPhotos } from '@/components/media/photos';
import { BannedGoodsNotice } from '@/components/stores/BannedGoodsNotice';
import { DurationField } from '@/components/stores/DurationField';
import { HandoverFields } from '@/components/stores/HandoverFields';
import { Button } from '@/components/ui/Button';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useAtServerTime } from '@/hooks/useSecondsLeft';
import { formatClock, formatDayAndClock } from '@/lib/dates';
import { plural } from '@/lib/plural';

import { LotsField } from './LotsField';
import { blankYardSale, useYardSaleForm } from './useYardSaleForm';

interface Props {
  currency: string;
  onPublished: (id: string) => void;
}

export function YardSaleEditor({ currency, onPublished }: Props): ReactElement {
  const confirm = useConfirm();
  const form = useYardSaleForm(currency, onPublished);
  const { lots, auctionDays } = form.values;
  const closing = useAtServerTime((nowMs) => {
    const first = formatDayAndClock(lotEndMs(nowMs, auctionDays, 0));
    if (lots.length < 2) return `The first lot closes about ${first}.`;
    return `Lot 1 closes about ${first}, and lot ${lots.length} at ${formatClock(lotEndMs(nowMs, auctionDays, lots.length - 1))}.`;
  });

  // The marked field may be many screens up.
  const faulty = lots.flatMap((_, index) => (form.errorOf(`lots.${index}`) ? index + 1 : []));

  async function discard(): Promise<void> {
    const message = `${plural(lots.length, 'lot')} will be removed from this device.`;
    if (
      !(await confirm({ title: 'Discard this draft?', message, confirmLabel: 'Discard', destructive: true }))
    )
      return;
    form.reset(blankYardSale());
    discardPhotos(lots.map((lot) => lot.photo));
  }

  return (
    <Screen
      scroll
      header={<FormHeader title="New yard sale" />}
      footer={
        <>
          {form.notice && faulty.length > 0 ? (
            <Notice
              tone="danger"
              message={`Check ${faulty.length > 1 ? 'lots' : 'lot'} ${faulty.join(', ')}.`}
            />
          ) : (
            <FormNotice form={form} />
          )}
          <Button
            label={lots.length === 0 ? 'Publish' : `Publish ${plural(lots.length, 'lot')}`}
            onPress={form.submit}
            loading={form.submitting}
          />
        </>
      }
    >
      <Text variant="small" tone="secondary">
        Each lot is its own auction, and they close a minute apart. Your draft stays on this device until you
        publish.
      </Text>
      <LotsField form={form} currency={currency} />
      <Section title="For every lot">
        <DurationField
          value={auctionDays}
          onChange={(days) => form.set('auctionDays', days)}
          hint={closing}
        />
        <HandoverFields form={form} />
      </Section>
      <BannedGoodsNotice />
      {lots.length > 0 && (
        <Button
          label="Discard draft"
          variant="ghost"
          disabled={form.submitting}
          onPress={() => void discard()}
        />
      )}
    </Screen>
  );
}
