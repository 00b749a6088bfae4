import {
  MAX_REASON_CHARACTERS,
  promotionReviewSchema,
  type PromotionReview,
  type QueuedPromotion,
} from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { useReviewPromotionMutation } from '@/api/promotions';
import { UsualReasons } from '@/components/desk/UsualReasons';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

const USUAL_REASONS = ['It is misleading', 'It offers banned goods', 'Its pictures are not suitable'];

interface Props {
  promotion: QueuedPromotion;
  decision: PromotionReview['decision'];
  onDone: () => void;
}

export function VerdictForm({ promotion, decision, onDone }: Props): ReactElement {
  const { id, revision, adultGoods } = promotion;
  const approving = decision === 'approve';
  const toast = useToast();
  const [review] = useReviewPromotionMutation();
  const form = useSchemaForm({
    schema: promotionReviewSchema,
    initialValues: { teenSafe: false, reason: '' },
    toInput: ({ teenSafe, reason }) => ({ decision, revision, ...(approving ? { teenSafe } : { reason }) }),
    onSubmit: async (body) => {
      await review({ params: { id }, body }).unwrap();
      toast(approving ? 'Promotion approved' : 'Promotion rejected');
      onDone();
    },
  });

  return (
    <>
      <Text tone="secondary" numberOfLines={3}>
        “{promotion.title}” by {promotion.advertiser.displayName}
      </Text>
      {approving ? (
        <>
          {promotion.guardianMustAgree && (
            <Notice tone="warning" message="The advertiser is under 18. A guardian must agree to the bill." />
          )}
          <SwitchRow
            label="Suitable for teens"
            description={
              adultGoods
                ? 'It names adult goods, so teens never see it.'
                : 'Left off, only adults see this ad.'
            }
            value={form.values.teenSafe}
            disabled={adultGoods}
            onChange={(teenSafe) => form.set('teenSafe', teenSafe)}
          />
        </>
      ) : (
        <>
          <UsualReasons
            reasons={USUAL_REASONS}
            value={form.values.reason}
            onChange={(reason) => form.set('reason', reason)}
          />
          <FormText
            form={form}
            name="reason"
            label="Reason"
            hint="The advertiser sees it."
            maxCharacters={MAX_REASON_CHARACTERS}
          />
        </>
      )}
      <FormNotice form={form} />
      <Button
        label={approving ? 'Approve promotion' : 'Reject promotion'}
        variant={approving ? 'primary' : 'danger'}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}
