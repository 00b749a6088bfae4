import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { appearanceChosen, selectAppearance } from '@/redux/appearanceSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

const APPEARANCES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function AppearanceChoice(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      label="Appearance"
      options={APPEARANCES}
      value={useAppSelector(selectAppearance)}
      onChange={(choice) => dispatch(appearanceChosen(choice))}
    />
  );
}
