import { formatMoney } from '@social-commerce/domain/money/amount';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { call } from '@/api/client';
import { usePromotionBillsInfiniteQuery } from '@/api/promotions';
import { PagedList } from '@/components/lists/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/useAction';
import { formatDay } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { shareFile } from '@/platform/sharing';

import { STATUS_TAGS, TIER_LABELS } from './promotionWords';

// Decoding the answer drops its byte order mark, without which Excel misreads accented names.
async function downloadBills(): Promise<void> {
  const csv = await call(promotionEndpoints.billingCsv, {});
  await shareFile('billing.csv', 'text/csv', csv.replace(/^\uFEFF?/, '\uFEFF'));
}

export function BillingList(): ReactElement {
  const bills = usePromotionBillsInfiniteQuery({ query: {} });
  const [download, downloading] = useTask(downloadBills);
  const any = Boolean(bills.currentData?.pages[0]?.items.length);
  return (
    <PagedList
      query={bills}
      header={
        any && (
          <View className="p-4">
            <Button
              label="Download CSV"
              icon="file-download"
              variant="outline"
              loading={downloading}
              onPress={() => void download()}
            />
          </View>
        )
      }
      renderItem={(bill) => (
        <Row
          title={bill.title}
          subtitle={`${bill.advertiser.displayName} · ${bill.email}`}
          className="border-t border-divider"
        >
          <Text variant="small" tone="secondary">
            {TIER_LABELS[bill.tier]} · {bill.daysRun} of {plural(bill.days, 'day')} run · approved{' '}
            {formatDay(bill.approvedAt)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
            <Text variant="strong" tabular>
              {formatMoney(bill.amount, bill.currency)}
            </Text>
            <Tag {...STATUS_TAGS[bill.status]} />
            {bill.guardianMustAgree && <Tag tone="warning" label="Bill a guardian" />}
          </View>
        </Row>
      )}
      empty={
        <EmptyState
          icon="receipt-long"
          title="Nothing to bill"
          message="A promotion shows here once it is approved."
        />
      }
    />
  );
}
