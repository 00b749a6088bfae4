import { privacyEndpoints } from '@social-commerce/domain/privacy/endpoints';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { call } from '@/api/client';
import { Row } from '@/components/ui/Row';
import { useTask } from '@/hooks/useAction';
import { shareFile } from '@/platform/sharing';
import { useTheme } from '@/theme/useTheme';

async function downloadData(): Promise<void> {
  const data = await call(privacyEndpoints.export, {});
  await shareFile('social-commerce-data.json', 'application/json', JSON.stringify(data, null, 2));
}

export function DownloadDataRow(): ReactElement {
  const { colors } = useTheme();
  const [download, busy] = useTask(downloadData);
  return (
    <Row
      icon="download"
      title="Download my data"
      subtitle="One JSON file. It holds private details, so keep it safe."
      trailing={busy ? <ActivityIndicator aria-label="Preparing your file" color={colors.accent} /> : null}
      onPress={() => void download()}
    />
  );
}
