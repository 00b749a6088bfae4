import type { SignedIn } from '@social-commerce/domain/accounts/schemas';

/** What the app leaves in a browser's local storage at sign-in. */
export function signedInRows({ user, ...tokens }: SignedIn): { name: string; value: string }[] {
  return [
    { name: 'member', value: user.id },
    { name: `credentials:${user.id}`, value: JSON.stringify({ memberId: user.id, ...tokens }) },
    { name: `${user.id}:state`, value: JSON.stringify({ session: JSON.stringify({ me: user }) }) },
  ];
}
