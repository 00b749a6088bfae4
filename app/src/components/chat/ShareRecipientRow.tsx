import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { SharedItem } from '@social-commerce/domain/chat/schemas';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useTask } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { queueMessage } from '@/realtime/outbox';
import { useAppSelector } from '@/redux/hooks';

import { directThreadId } from './directThread';

interface Props {
  person: MemberSummary;
  item: SharedItem;
}

export function ShareRecipientRow({ person, item }: Props): ReactElement {
  const online = useOnline();
  const [clientId, setClientId] = useState<string>();
  const queued = useAppSelector((state) =>
    state.chat.outbox.find((message) => message.clientId === clientId),
  );
  const [send, busy] = useTask(async () =>
    setClientId(queueMessage(await directThreadId(person.id), { shared: item })),
  );

  function action(): ReactElement {
    if (queued?.problem) return <Tag label="Not sent" tone="danger" />;
    if (queued) return <Tag label={online ? 'Sending' : 'Queued'} icon="schedule" />;
    if (clientId) return <Tag label="Sent" tone="success" icon="check" />;
    const name = `Send to ${person.displayName}`;
    return (
      <Button label="Send" accessibilityLabel={name} size="sm" loading={busy} onPress={() => void send()} />
    );
  }

  return (
    <Row
      title={person.displayName}
      subtitle={queued?.problem ?? `@${person.handle}`}
      leading={<Avatar name={person.displayName} uri={person.avatarUrl} size={40} />}
      trailing={action()}
    />
  );
}
