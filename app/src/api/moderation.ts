import { moderationEndpoints as endpoints } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { topicSchema } from '@social-commerce/domain/socket/topics';

import { addEndpoints, mutation, paged, query } from './resource';

// A decision can change anything that the moderator sees as a member, too.
const EVERYTHING = topicSchema.options;

export const {
  useCasesInfiniteQuery,
  useCaseQuery,
  useDecideCaseMutation,
  useDeskAccountsInfiniteQuery,
  useDeskAccountQuery,
  useSuspendAccountMutation,
  useReinstateAccountMutation,
  useCorrectBirthDateMutation,
  useFlaggedListingsInfiniteQuery,
  useDecideFlagMutation,
  useHelpRequestsInfiniteQuery,
  useCloseStuckOrderMutation,
  useSettleHelpRequestMutation,
  useActionLogInfiniteQuery,
  useOwnSuspensionQuery,
} = addEndpoints({
  endpoints: (build) => ({
    cases: paged(build, endpoints.cases, ['moderation']),
    case: query(build, endpoints.case, ['moderation']),
    decideCase: mutation(build, endpoints.decide, EVERYTHING),
    deskAccounts: paged(build, endpoints.accounts, ['moderation']),
    deskAccount: query(build, endpoints.account, ['moderation']),
    suspendAccount: mutation(build, endpoints.suspend, EVERYTHING),
    reinstateAccount: mutation(build, endpoints.reinstate, EVERYTHING),
    correctBirthDate: mutation(build, endpoints.correctBirthDate, EVERYTHING),
    flaggedListings: paged(build, endpoints.flags, ['moderation']),
    decideFlag: mutation(build, endpoints.decideFlag, ['moderation', 'listings']),
    helpRequests: paged(build, orderEndpoints.helpQueue, ['moderation']),
    closeStuckOrder: mutation(build, orderEndpoints.move, ['moderation']),
    settleHelpRequest: mutation(build, orderEndpoints.settleHelp, ['moderation']),
    actionLog: paged(build, endpoints.log, ['moderation']),
    ownSuspension: query(build, endpoints.ownSuspension, ['me']),
  }),
});
