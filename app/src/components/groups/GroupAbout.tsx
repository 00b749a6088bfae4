import type { Group } from '@social-commerce/domain/groups/schemas';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { OfflineBanner } from '@/components/lists/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { PRIVACIES, TOPICS } from './groupLabels';

export function GroupAbout({ group, header }: { group: Group; header: ReactNode }): ReactElement {
  const privacy = PRIVACIES[group.privacy];
  const topic = TOPICS[group.topic];
  return (
    <>
      <OfflineBanner />
      <ScrollView tabIndex={0}>
        {header}
        {group.description !== '' && <Text className="px-4 pb-1 pt-4">{group.description}</Text>}
        <Row icon={privacy.icon} title={privacy.title} subtitle={privacy.description} />
        <Row icon={topic.icon} title="Topic" subtitle={topic.label} />
        <Row icon="event" title="Started" subtitle={format(group.createdAt, 'd MMMM yyyy')} />
      </ScrollView>
    </>
  );
}
