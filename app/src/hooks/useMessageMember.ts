import { StackActions, useNavigation } from '@react-navigation/native';
import type { SharedItem } from '@social-commerce/domain/chat/schemas';

import { directThreadId } from '@/components/chat/directThread';
import { chatDraftChanged } from '@/redux/chatSlice';
import { useAppDispatch } from '@/redux/hooks';

import { useTask } from './useAction';

type MessageMember = (userId: string, about?: SharedItem) => void;

/** Opens the direct thread with a member. `about` is attached to the next message written there. */
export function useMessageMember({ replace = false } = {}): [message: MessageMember, busy: boolean] {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [open, busy] = useTask(async (userId: string, about?: SharedItem) => {
    const threadId = await directThreadId(userId);
    if (about) dispatch(chatDraftChanged({ threadId, change: { shared: about } }));
    navigation.dispatch(StackActions[replace ? 'replace' : 'push']('Chat', { id: threadId }));
  });
  return [(userId, about): void => void open(userId, about), busy];
}
