import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatAgo } from '@/lib/dates';
import { plural } from '@/lib/plural';

import { CaseTags } from './CaseTags';
import { caseTitle } from './deskWords';

export function CaseRow({ reported }: { reported: CaseSummary }): ReactElement {
  const navigation = useNavigation();
  const { targetType, targetId, content } = reported;
  const words = targetType === 'user' ? content?.text : content?.title || content?.text;
  return (
    <Row
      title={caseTitle(reported)}
      subtitle={content ? words : 'Deleted since it was reported'}
      className="border-b border-divider"
      onPress={() => navigation.navigate('DeskCase', { targetType, targetId })}
    >
      <CaseTags reported={reported} />
      <Text variant="caption" tone="secondary">
        {`${plural(reported.reportCount, 'report')} · ${formatAgo(reported.since)}`}
      </Text>
    </Row>
  );
}
