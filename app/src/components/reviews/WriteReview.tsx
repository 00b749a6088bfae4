import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { MAX_REVIEW_LENGTH } from '@social-commerce/domain/reviews/schemas';
import { useState, type ReactElement } from 'react';

import { useWriteReviewMutation } from '@/api/reviews';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { StarRating } from '@/components/ui/StarRating';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { formatDay } from '@/lib/dates';

interface Props {
  orderId: string;
  name: string;
  /** When reviews close. */
  by: string;
}

export function WriteReview({ orderId, name, by }: Props): ReactElement {
  const thinkAgain = useThinkAgain();
  const [open, setOpen] = useState(false);
  const [write] = useWriteReviewMutation();
  const form = useSchemaForm({
    schema: reviewEndpoints.write.body,
    initialValues: { stars: 0, text: '' },
    onSubmit: async (body, { clientId }) => {
      if (!(await thinkAgain(body.text))) return;
      await write({ params: { id: orderId }, body: { ...body, clientId } }).unwrap();
      setOpen(false);
    },
  });
  return (
    <>
      <Button label="Leave a review" icon="star-border" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Leave a review">
        <FieldFrame label={`How did it go with ${name}?`} error={form.errorOf('stars')}>
          <StarRating value={form.values.stars} onChange={(stars) => form.set('stars', stars)} />
        </FieldFrame>
        <FormText
          form={form}
          name="text"
          label="A few words (optional)"
          multiline
          maxCharacters={MAX_REVIEW_LENGTH}
        />
        <Text variant="small" tone="secondary">
          {`It stays sealed until you have both written, or until ${formatDay(by)}. It can't be changed.`}
        </Text>
        <FormNotice form={form} />
        <Button label="Send review" loading={form.submitting} onPress={form.submit} />
      </Sheet>
    </>
  );
}
