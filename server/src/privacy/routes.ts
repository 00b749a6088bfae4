import { privacyEndpoints as endpoints } from '@social-commerce/domain/privacy/endpoints';

import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { openRoute, route } from '../platform/http/route';
import { exportData } from './export';

export function privacyFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.export, ({ viewer }) => exportData(context, viewer), {
        audience: 'signedIn',
        perMinute: 5,
      }),
      openRoute(endpoints.safetyContact, () =>
        Promise.resolve({ email: context.settings.SAFETY_CONTACT ?? null }),
      ),
    ],
  };
}
