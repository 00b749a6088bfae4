import { characterCount } from '@social-commerce/domain/api/fields';
import {
  COMMENTS_LIMITED_MESSAGE,
  MAX_COMMENT_CHARACTERS,
  newCommentSchema,
  type Comment,
} from '@social-commerce/domain/comments/schemas';
import type { Subject } from '@social-commerce/domain/posts/schemas';
import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { commentsApi } from '@/api/comments';
import { BareInput } from '@/components/ui/BareInput';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';

const COUNTER_FROM = MAX_COMMENT_CHARACTERS - 100;

interface Props {
  subject: Subject;
  canComment: boolean;
  answering: Comment | undefined;
  inputRef: Ref<TextInput>;
  onStopAnswering: () => void;
  onSent: () => void;
}

export function CommentBox({
  subject,
  canComment,
  answering,
  inputRef,
  onStopAnswering,
  onSent,
}: Props): ReactElement {
  const [send] =
    commentsApi.endpoints[subject.type === 'post' ? 'commentOnPost' : 'commentOnReel'].useMutation();
  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: newCommentSchema,
    initialValues: { text: '' },
    async onSubmit({ text }, { clientId }): Promise<void> {
      if (!(await thinkAgain(text))) return;
      await send({ params: { id: subject.id }, body: { text, clientId, parentId: answering?.id } }).unwrap();
      form.reset();
      onSent();
    },
  });
  const { text } = form.values;
  const used = characterCount(text.trim());
  const problem = used > 0 ? (form.errorOf('text') ?? form.notice) : undefined;
  useLeaveGuard(used > 0);

  if (!canComment)
    return (
      <Text variant="small" tone="secondary" className="text-center">
        {COMMENTS_LIMITED_MESSAGE}
      </Text>
    );
  return (
    <>
      {answering && (
        <View className="-my-2 flex-row items-center">
          <Text variant="small" tone="secondary" numberOfLines={1} className="flex-1">
            {`Replying to ${answering.author.displayName}`}
          </Text>
          <IconButton icon="close" label="Cancel reply" color="secondary" onPress={onStopAnswering} />
        </View>
      )}
      {problem ? (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        <BareInput
          ref={inputRef}
          aria-label="Your comment"
          placeholder={answering ? 'Write a reply' : 'Write a comment'}
          multiline
          numberOfLines={used > 30 || text.includes('\n') ? 4 : 1}
          value={text}
          // What is typed during a send would be cleared with it.
          onChangeText={(next) => form.submitting || form.set('text', next)}
          className="max-h-32 flex-1 rounded-3xl border border-outline bg-field px-4 py-2.5"
        />
        <IconButton
          icon="arrow-upward"
          label="Send comment"
          variant="primary"
          disabled={used === 0 || form.submitting}
          onPress={form.submit}
        />
      </View>
      {used > COUNTER_FROM && (
        <Text
          variant="caption"
          tone={used > MAX_COMMENT_CHARACTERS ? 'danger' : 'secondary'}
          tabular
          className="text-right"
        >
          {`${used} / ${MAX_COMMENT_CHARACTERS}`}
        </Text>
      )}
    </>
  );
}
