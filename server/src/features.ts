import { accountsFeature } from './accounts/routes';
import { mediaFeature } from './media/routes';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { healthFeature } from './platform/health';

/** Jobs first run in this order. */
export const features: ((context: Context) => Feature)[] = [healthFeature, accountsFeature, mediaFeature];
