import type { Me } from '@social-commerce/domain/accounts/schemas';
import { useState } from 'react';

import { useAppSelector } from '@/redux/hooks';

export function useSignedIn(): boolean {
  return useAppSelector((state) => state.session.me !== null);
}

export function useSuspended(): boolean {
  return useAppSelector((state) => state.session.me?.status === 'suspended');
}

/** The signed-in member, kept up to date. Only for screens behind sign-in. */
export function useMe(): Me {
  const me = useAppSelector((state) => state.session.me);
  // A screen or sheet that is still sliding away after sign-out renders once more.
  const [atMount] = useState(me);
  const member = me ?? atMount;
  if (!member) throw new Error('useMe was called while nobody is signed in.');
  return member;
}
