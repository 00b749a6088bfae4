import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import type { Abilities } from '@social-commerce/domain/age/policy';

import { forbidden, notSignedIn } from '../platform/http/failure';
import type { Audience } from '../platform/http/route';

/** Who is asking. Every read takes one, and applies this folder's predicates with it. */
export interface Viewer {
  id: string;
  signInId: string;
  status: 'active' | 'suspended';
  isModerator: boolean;
  /** Worked out at each request, so limits lift on the birthday itself. */
  abilities: Abilities;
  /** Other members born after this date are teens. */
  adultsBornBy: CalendarDate;
}

export function admit(viewer: Viewer | null, audience: Audience): Viewer {
  if (!viewer) throw notSignedIn();
  if (viewer.status === 'suspended' && audience !== 'signedIn') {
    throw forbidden('suspended', 'Your account is suspended.');
  }
  if (audience === 'moderator' && !viewer.isModerator)
    throw forbidden('not_moderator', 'Only moderators can do this.');
  return viewer;
}
