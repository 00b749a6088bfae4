import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';

import { DownloadDataRow } from './DownloadDataRow';

/** What every member may do with their data, even while suspended. */
export function OwnDataRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <DownloadDataRow />
      <Row
        destructive
        icon="delete-outline"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
