import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';

import { formatCountdown } from './countdown';

const SHOWN_MS = 8000;

/** "+2:00", for a while after the end time has moved on. */
export function ExtensionTag({ endsAt }: { endsAt: string }): ReactElement {
  const endMs = Date.parse(endsAt);
  const [announcedEndMs, setAnnouncedEndMs] = useState(endMs);
  useEffect(() => {
    const timer = setTimeout(() => setAnnouncedEndMs(endMs), SHOWN_MS);
    return (): void => clearTimeout(timer);
  }, [endMs]);

  const addedSeconds = Math.round((endMs - announcedEndMs) / 1000);
  return (
    <View aria-live="polite">
      {addedSeconds > 0 && <Tag tone="warning" label={`+${formatCountdown(addedSeconds)}`} />}
    </View>
  );
}
