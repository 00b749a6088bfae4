import type { Tokens } from '@social-commerce/domain/accounts/schemas';

export interface Credentials extends Tokens {
  memberId: string;
}
