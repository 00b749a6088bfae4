import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';

export function BannedGoodsNotice(): ReactElement {
  return <Notice icon="block" message="Firearms, drugs, tobacco and vapes are banned." />;
}
