import { newMessageSchema, type Thread } from '@social-commerce/domain/chat/schemas';
import { useState, type ReactElement } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';

import { discardPhotos } from '@/components/media/photos';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { BareInput } from '@/components/ui/BareInput';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { queueMessage } from '@/realtime/outbox';
import { chatDraftChanged, chatDraftCleared, type ChatDraft } from '@/redux/chatSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

import { DraftAttachments } from './DraftAttachments';
import { ReachNote } from './ReachNote';

const NO_DRAFT: ChatDraft = {};

/** What is typed or attached is kept with the thread, so it survives leaving the screen or the app. */
export function ChatComposer({ thread }: { thread: Thread }): ReactElement {
  const dispatch = useAppDispatch();
  const thinkAgain = useThinkAgain();
  const [choosingSource, setChoosingSource] = useState(false);
  const draft = useAppSelector((state) => state.chat.drafts[thread.id] ?? NO_DRAFT);
  const picker = usePhotoPicker(([photo]) => change({ photo }));

  const text = draft.text?.trim() ?? '';
  const textProblem = newMessageSchema.shape.text.safeParse(text).error?.issues[0]?.message;
  const canSend = Boolean(text || draft.photo || draft.shared) && !textProblem;
  const problem = textProblem ?? picker.problem;

  function change(changed: ChatDraft): void {
    if ('photo' in changed) discardPhotos([draft.photo ?? null]);
    dispatch(chatDraftChanged({ threadId: thread.id, change: changed }));
  }

  async function send(): Promise<void> {
    if (!canSend || !(await thinkAgain(text))) return;
    queueMessage(thread.id, { ...draft, text });
    dispatch(chatDraftCleared(thread.id));
  }

  // In a browser Enter sends and Shift+Enter starts a line. Enter also picks a word in an input method.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <>
      <ReachNote thread={thread} />
      <DraftAttachments draft={draft} onChange={change} />
      {problem ? (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="add-photo-alternate"
          label="Add a photo"
          variant="filled"
          disabled={picker.picking}
          onPress={() => setChoosingSource(true)}
        />
        <BareInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft.text ?? ''}
          onChangeText={(typed) => change({ text: typed })}
          onKeyPress={sendOnEnter}
          className="max-h-32 flex-1 rounded-3xl border border-outline bg-field px-4 py-2.5 leading-[22px] focus:border-accent web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          disabled={!canSend}
          onPress={() => void send()}
        />
      </View>
      <ActionSheet
        open={choosingSource}
        onClose={() => setChoosingSource(false)}
        title="Add a photo"
        actions={[
          { label: 'Take a photo', icon: 'photo-camera', onPress: () => picker.pick('camera', 1) },
          { label: 'Choose from library', icon: 'photo-library', onPress: () => picker.pick('library', 1) },
        ]}
      />
    </>
  );
}
