import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

/** Put it beside the submit button, so that a failed save is seen wherever the form is scrolled to. */
export function FormNotice({ form }: { form: { notice: string | undefined } }): ReactElement | null {
  return form.notice ? <Notice tone="danger" message={form.notice} /> : null;
}
