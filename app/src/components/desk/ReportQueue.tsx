import type { CaseSummary } from '@social-commerce/domain/moderation/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCasesInfiniteQuery } from '@/api/moderation';
import { PagedList } from '@/components/lists/PagedList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';

import { CaseRow } from './CaseRow';

const STATES = [
  { value: 'open', label: 'Open' },
  { value: 'settled', label: 'Settled' },
] as const;

const EMPTY = {
  open: { title: 'No open reports', message: 'New ones show here, with those by or about a teen first.' },
  settled: { title: 'Nothing settled yet', message: 'Come here to restore what a moderator hid.' },
};

const keyOf = (reported: CaseSummary): string => reported.targetId;

export function ReportQueue(): ReactElement {
  const [state, setState] = useState<keyof typeof EMPTY>('open');
  return (
    <PagedList
      query={useCasesInfiniteQuery({ query: { state } })}
      keyOf={keyOf}
      header={
        <View className="px-4 pt-2">
          <ChipGroup label="Which reports" options={STATES} value={state} onChange={setState} />
        </View>
      }
      renderItem={(reported) => <CaseRow reported={reported} />}
      empty={<EmptyState icon="outlined-flag" {...EMPTY[state]} />}
    />
  );
}
