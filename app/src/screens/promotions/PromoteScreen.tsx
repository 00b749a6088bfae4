import { newPromotionSchema, targetSchema } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { PromoteTarget } from '@/components/promotions/PromoteTarget';
import { TargetPicker } from '@/components/promotions/TargetPicker';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

const termsSchema = newPromotionSchema.pick({ tier: true, days: true }).catch({ tier: 'small', days: 7 });

export function PromoteScreen({ route: { params }, navigation }: ScreenProps<'Promote'>): ReactElement {
  const target = targetSchema.safeParse(params).data;
  if (target) {
    return (
      <PromoteTarget
        key={target.targetId}
        target={target}
        terms={termsSchema.parse({ tier: params?.tier, days: Number(params?.days) })}
        onPickAnother={() => navigation.setParams({ targetType: undefined, targetId: undefined })}
      />
    );
  }
  return (
    <Screen header={<FormHeader title="Promote" />}>
      <TargetPicker onPick={(targetType, targetId) => navigation.setParams({ targetType, targetId })} />
    </Screen>
  );
}
