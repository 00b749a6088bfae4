import { useEffect } from 'react';

import { signInLost } from '@/api/tokenRefresh';
import { keepFresh } from '@/realtime/keepFresh';
import { watchReachability } from '@/realtime/reachability';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { endSession } from '@/redux/signInAndOut';

/** Ties the app to the server: connection state, the socket and the end of a sign-in. Used once, at the root. */
export function useServerLink(): void {
  const dispatch = useAppDispatch();
  // The server refuses a suspended member's socket.
  const memberId = useAppSelector(({ session: { me } }) => (me?.status === 'active' ? me.id : undefined));

  useEffect(() => watchReachability(), []);
  useEffect(() => signInLost.listen(endSession), []);
  useEffect(() => (memberId ? keepFresh(dispatch) : undefined), [dispatch, memberId]);
}
