import { PURGE_AFTER_DAYS, PURGE_BY_DAY } from '@social-commerce/domain/deletion/terms';
import type { ReactElement } from 'react';

import { Point } from '@/components/ui/Point';
import { Section } from '@/components/ui/Section';

export function DeletionEffects(): ReactElement {
  return (
    <Section title="What happens">
      <Point icon="visibility-off" title="Right away">
        You are signed out everywhere, and members no longer see your profile, posts, messages or listings.
        There is no way back.
      </Point>
      <Point icon="delete-outline" title={`Within ${PURGE_AFTER_DAYS} days`}>
        {`Your account and everything that you wrote or uploaded are erased. An open report about you can hold this back until day ${PURGE_BY_DAY}.`}
      </Point>
      <Point icon="receipt-long" title="What stays">
        People you traded with keep each order&apos;s date and amount, without your name. Your groups keep
        their names and pass to other members.
      </Point>
    </Section>
  );
}
