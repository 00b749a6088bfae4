/** Days from a member's request to the purge. */
export const PURGE_AFTER_DAYS = 14;

/** An open report about the member holds the purge back until this day at most. */
export const PURGE_BY_DAY = 29;
