import { StackActions, useNavigation } from '@react-navigation/native';
import { MAX_CAPTION_CHARACTERS, newReelSchema } from '@social-commerce/domain/reels/schemas';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePublishReelMutation } from '@/api/reels';
import { uploadFile } from '@/api/uploads';
import { FormText } from '@/components/forms/FormText';
import { uploadPhoto } from '@/components/media/photos';
import { Button } from '@/components/ui/Button';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useKeptFileUri } from '@/hooks/useKeptFileUri';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { useToast } from '@/hooks/useToast';

import type { Clip } from './clip';
import { DarkScreen } from './DarkScreen';
import { LoopingVideo } from './LoopingVideo';

const captionSchema = newReelSchema.pick({ caption: true });

interface Props {
  clip: Clip;
  caption: string;
  /** Receives the caption so far, to keep for the next video. */
  onRetake: (caption: string) => void;
}

/** The editor's second step: watch it, add a caption and publish. */
export function ClipReview({ clip, caption, onRetake }: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeaving = useLeaveGuard(true);
  const { approveFollowers } = useMe();
  const uri = useKeptFileUri(clip.video);
  const [publish] = usePublishReelMutation();
  const [percent, setPercent] = useState(0);
  // A retry doesn't send again a video that has already arrived.
  const videoUrl = useRef<string>(undefined);

  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: captionSchema,
    initialValues: { caption },
    async onSubmit(body, { clientId }): Promise<void> {
      if (!(await thinkAgain(body.caption))) return;
      videoUrl.current ??= (
        await uploadFile(clip.video, 'video', (sent) => setPercent(Math.round(sent * 100)))
      ).url;
      const thumbUrl = clip.cover && (await uploadPhoto(clip.cover));
      // The member may have left, and discarded the reel, during the upload.
      if (!navigation.isFocused()) return;
      const { id } = await publish({
        body: { ...body, clientId, thumbUrl, videoUrl: videoUrl.current },
      }).unwrap();
      showToast('Reel published');
      allowLeaving();
      navigation.dispatch(StackActions.replace('Reel', { id }));
    },
  });

  const action = { label: 'Publish', onPress: form.submit, loading: form.submitting };
  return (
    <DarkScreen scroll header={<FormHeader title="New reel" action={action} />}>
      {form.submitting ? (
        <View role="progressbar" aria-label="Uploading" aria-valuenow={percent} className="gap-2">
          <Text variant="small" tone="secondary" tabular>
            {percent < 100 ? `Uploading, ${percent}%` : 'Checking the video…'}
          </Text>
          <View className="h-1 overflow-hidden rounded-full bg-chip">
            <View className="h-1 bg-accent" style={{ width: `${percent}%` }} />
          </View>
        </View>
      ) : (
        form.notice && (
          <Notice
            tone="danger"
            title="Not published"
            message={form.notice}
            action={{ label: 'Try again', onPress: form.submit }}
          />
        )
      )}
      <View className="aspect-[9/16] w-48 self-center overflow-hidden rounded-xl border border-divider bg-card">
        {uri ? <LoopingVideo uri={uri} /> : null}
      </View>
      <Button
        label="Use another video"
        icon="replay"
        variant="ghost"
        size="sm"
        className="self-center"
        disabled={form.submitting}
        onPress={() => onRetake(form.values.caption)}
      />
      <FormText
        form={form}
        name="caption"
        label="Caption"
        multiline
        maxCharacters={MAX_CAPTION_CHARACTERS}
        hint={approveFollowers ? 'Only your followers can watch your reels.' : 'Anyone can watch this reel.'}
      />
    </DarkScreen>
  );
}
