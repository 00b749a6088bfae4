import { useNavigation } from '@react-navigation/native';
import { defaultVisibility, newPostSchema } from '@social-commerce/domain/posts/schemas';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { isOnline } from '@/api/connection';
import { isTemporary, toApiError } from '@/api/errors';
import { discardPhotos, photoKey } from '@/components/media/photos';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { draftQueued, selectDrafts, type PostDraft } from '@/redux/postDraftsSlice';

import { sendDraft } from './drafts';

export type PostValues = Omit<PostDraft, 'clientId' | 'problem'>;

/** The Composer's form. Where the server can't be reached, it leaves a draft for `DraftSender`. */
export function usePostForm({
  groupId,
  draftId,
}: {
  groupId?: string;
  draftId?: string;
}): SchemaForm<PostValues> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const goBack = useGoBack();
  const { abilities } = useMe();
  const drafts = useAppSelector(selectDrafts);
  const [refused] = useState(() => drafts.find((draft) => draft.clientId === draftId && draft.problem));
  const handedOver = useRef(false);

  async function sendOrQueue(draft: PostDraft): Promise<'sent' | 'queued'> {
    try {
      if (isOnline()) {
        await sendDraft(dispatch, draft, navigation.isFocused);
        return 'sent';
      }
    } catch (thrown) {
      if (!isTemporary(toApiError(thrown))) throw thrown;
    }
    if (navigation.isFocused()) dispatch(draftQueued(draft));
    return 'queued';
  }

  const thinkAgain = useThinkAgain();
  const form = useSchemaForm<PostValues, typeof newPostSchema>({
    schema: newPostSchema,
    initialValues: {
      text: refused?.text ?? '',
      photos: refused?.photos ?? [],
      groupId: refused?.groupId ?? groupId ?? null,
      visibility: refused?.visibility ?? defaultVisibility(abilities),
    },
    toInput: (values) => ({ ...values, mediaUrls: values.photos.map(photoKey) }),
    async onSubmit({ text }, { clientId, values }): Promise<void> {
      if (!(await thinkAgain(text))) return;
      const outcome = await sendOrQueue({ ...values, text, clientId: refused?.clientId ?? clientId });
      // The member may have discarded the post during a slow upload.
      if (!navigation.isFocused()) return;
      handedOver.current = true;
      showToast(outcome === 'sent' ? 'Posted' : 'Saved as a draft');
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const freeUnusedPhotos = useEffectEvent(() => {
    if (!handedOver.current)
      discardPhotos(form.values.photos.filter((photo) => !refused?.photos.includes(photo)));
  });
  useEffect(() => () => freeUnusedPhotos(), []);
  return form;
}
