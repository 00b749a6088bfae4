import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

import { useHiddenState } from './useHiddenState';

interface Props {
  id: string;
  /** Who can still see it, as a sentence. */
  audience?: string;
}

export function HiddenNotice({ id, audience = 'Only you can see it.' }: Props): ReactElement {
  const { label, tone, explanation } = useHiddenState(id);
  return <Notice icon="visibility-off" title={label} tone={tone} message={`${audience} ${explanation}`} />;
}
