import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';

import { useHiddenState } from './useHiddenState';

export function HiddenTag({ id, className }: { id: string; className?: string }): ReactElement {
  const { label, tone } = useHiddenState(id);
  return <Tag icon="visibility-off" label={label} tone={tone} className={className} />;
}
