import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement } from 'react';

import { useApproveFollowerMutation, useRemoveFollowerMutation } from '@/api/people';
import { useAction } from '@/hooks/useAction';

import { RequestAnswer } from './RequestAnswer';

export function FollowerAnswer({ person }: { person: MemberSummary }): ReactElement {
  const [approve, approving] = useAction(useApproveFollowerMutation(), {
    success: `${person.displayName} now follows you`,
  });
  const [decline, declining] = useAction(useRemoveFollowerMutation(), { success: 'Request declined' });
  const params = { id: person.id };
  return (
    <RequestAnswer
      name={person.displayName}
      onApprove={() => void approve({ params })}
      onDecline={() => void decline({ params })}
      approving={approving}
      declining={declining}
    />
  );
}
