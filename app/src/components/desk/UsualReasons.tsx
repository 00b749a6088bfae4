import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';

interface Props {
  reasons: string[];
  value: string;
  onChange: (reason: string) => void;
}

export function UsualReasons({ reasons, ...choice }: Props): ReactElement {
  const options = reasons.map((reason) => ({ value: reason, label: reason }));
  return <ChipGroup label="Quick answers" options={options} {...choice} />;
}
