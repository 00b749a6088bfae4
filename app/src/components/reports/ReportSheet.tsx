import {
  MAX_REPORT_NOTE_LENGTH,
  newReportSchema,
  reasonsFor,
  type ReportTarget,
} from '@social-commerce/domain/reports/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSendReportMutation } from '@/api/reports';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { useHideAd } from '@/components/sponsored/useHideAd';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

import { REASON_WORDS, TARGET_NOUNS } from './reportWords';

interface Props {
  target: ReportTarget;
  open: boolean;
  onClose: () => void;
  onSent: () => void;
}

export function ReportSheet({ target, open, onClose, onSent }: Props): ReactElement {
  const toast = useToast();
  const [send] = useSendReportMutation();
  const setAdHidden = useHideAd();
  const form = useSchemaForm({
    schema: newReportSchema,
    initialValues: { reason: '', note: '' },
    toInput: (values) => ({ ...target, ...values }),
    onSubmit: async (body, { clientId }) => {
      await send({ body: { ...body, clientId } }).unwrap();
      if (target.targetType === 'promotion') setAdHidden(target.targetId, true);
      onSent();
      toast('Thanks. A moderator will look at it.');
    },
  });
  const chosen = form.values.reason;
  const offered = reasonsFor(target.targetType).filter((reason) => !chosen || reason === chosen);

  return (
    <Sheet open={open} onClose={onClose} title={`Report this ${TARGET_NOUNS[target.targetType]}`}>
      <Text tone="secondary">
        {target.targetType === 'message'
          ? 'A moderator reads this message and the few before it.'
          : 'Only moderators see who made a report.'}
      </Text>
      <View role="radiogroup" aria-label="What is wrong?" className="gap-2">
        {offered.map((reason) => (
          <OptionCard
            key={reason}
            {...REASON_WORDS[reason]}
            selected={reason === chosen}
            onPress={() => form.set('reason', reason)}
          />
        ))}
      </View>
      {chosen === 'unsafe' && (
        <Notice tone="warning" message="If someone is in danger right now, call the police first." />
      )}
      {chosen !== '' && (
        <>
          <FormText
            form={form}
            name="note"
            label="Anything to add? (optional)"
            multiline
            maxCharacters={MAX_REPORT_NOTE_LENGTH}
          />
          <FormNotice form={form} />
          <View className="gap-1">
            <Button label="Send report" loading={form.submitting} onPress={form.submit} />
            <Button label="Choose another reason" variant="ghost" onPress={() => form.set('reason', '')} />
          </View>
        </>
      )}
    </Sheet>
  );
}
