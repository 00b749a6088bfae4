import type { ReactElement } from 'react';

import { useDeletionObstaclesQuery } from '@/api/privacy';
import { DeletionEffects } from '@/components/deletion/DeletionEffects';
import { DeletionForm } from '@/components/deletion/DeletionForm';
import { ObstacleList } from '@/components/deletion/ObstacleList';
import { Loaded } from '@/components/lists/Loaded';
import { DownloadDataRow } from '@/components/settings/DownloadDataRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export function DeleteAccountScreen(): ReactElement {
  const query = useDeletionObstaclesQuery();
  return (
    <Screen scroll header={<Header title="Delete account" />}>
      <Loaded query={query}>
        {({ obstacles }) => (
          <>
            {obstacles.length > 0 && <ObstacleList obstacles={obstacles} />}
            <DeletionEffects />
            <Section flush>
              <DownloadDataRow />
            </Section>
            {obstacles.length === 0 && <DeletionForm onObstacle={query.refetch} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
