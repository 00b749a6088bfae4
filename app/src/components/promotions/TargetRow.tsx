import type { TargetType } from '@social-commerce/domain/promotions/terms';
import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';

import { TARGETS } from './promotionWords';

interface Props extends ComponentProps<typeof Row> {
  type: TargetType;
  cover: string | null | undefined;
}

/** A row for something that is, or could be, promoted. */
export function TargetRow({ type, cover, ...row }: Props): ReactElement {
  return (
    <Row
      leading={<Picture uri={cover} fallbackIcon={TARGETS[type].icon} className="h-16 w-16 rounded-xl" />}
      {...row}
    />
  );
}
