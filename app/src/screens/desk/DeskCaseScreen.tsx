import type { CaseDecision } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCaseQuery, useDecideCaseMutation } from '@/api/moderation';
import { CaseDetails } from '@/components/desk/CaseDetails';
import { DecisionButton } from '@/components/desk/DecisionButton';
import { caseDecisionWords } from '@/components/desk/deskWords';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/types';

export function DeskCaseScreen({ route: { params } }: ScreenProps<'DeskCase'>): ReactElement {
  const query = useCaseQuery({ params });
  const [decide] = useDecideCaseMutation();
  const goBack = useGoBack();
  const shown = showableData(query);

  async function decideAndLeave(decision: CaseDecision, reason: string): Promise<void> {
    await decide({ params, body: { decision, reason } }).unwrap();
    goBack();
  }

  const footer = shown && shown.decisions.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      {shown.decisions.map((decision) => (
        <DecisionButton
          key={decision}
          {...caseDecisionWords(decision, shown)}
          onDecide={(reason) => decideAndLeave(decision, reason)}
        />
      ))}
    </View>
  );
  return (
    <Screen scroll header={<Header title="Report" />} footer={footer}>
      <Loaded query={query}>{(reported) => <CaseDetails reported={reported} />}</Loaded>
    </Screen>
  );
}
