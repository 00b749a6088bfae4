import { useNavigation } from '@react-navigation/native';
import type { Target } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { TARGETS } from './promotionWords';

export function OpenTargetButton({ target: { targetType, targetId } }: { target: Target }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={`Open the ${targetType}`}
      icon={TARGETS[targetType].icon}
      variant="secondary"
      onPress={() => navigation.navigate(TARGETS[targetType].screen, { id: targetId })}
    />
  );
}
