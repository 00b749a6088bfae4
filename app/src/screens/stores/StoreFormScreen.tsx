import type { ReactElement } from 'react';

import { StoreEditor } from '@/components/stores/StoreEditor';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { FormHeader } from '@/components/ui/FormHeader';
import { useGoBack } from '@/hooks/useGoBack';

export function StoreFormScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <WithOwnStore header={<FormHeader title="Edit store" />}>
      {(store) => <StoreEditor store={store} onSaved={goBack} />}
    </WithOwnStore>
  );
}
