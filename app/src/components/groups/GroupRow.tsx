import { useNavigation } from '@react-navigation/native';
import type { Group } from '@social-commerce/domain/groups/schemas';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement, ReactNode } from 'react';

import { HiddenTag } from '@/components/reports/HiddenTag';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { plural } from '@/lib/plural';

import { groupFacts, TOPICS } from './groupLabels';

export function GroupRow({ group, trailing }: { group: Group; trailing?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      leading={
        <Picture
          uri={group.coverUrl && thumbnailUrl(group.coverUrl)}
          fallbackIcon={TOPICS[group.topic].icon}
          className="h-12 w-12 rounded-xl"
        />
      }
      title={group.name}
      subtitle={groupFacts(group)}
      trailing={trailing}
      onPress={() => navigation.navigate('Group', { id: group.id })}
    >
      {group.hidden && <HiddenTag id={group.id} />}
      {group.requestCount > 0 && (
        <Tag label={`${plural(group.requestCount, 'request')} to join`} tone="accent" />
      )}
    </Row>
  );
}
