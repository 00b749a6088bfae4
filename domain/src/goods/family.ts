/** Words for one sort of goods. Each list is comma-separated, and plurals are implied. */
export interface Family {
  /** Adults may sell `adult` goods. Nobody may sell `banned` ones. */
  kind: 'adult' | 'banned';
  terms: string;
  /** Straight before a term, these make it something else: a "glue gun". */
  harmlessBefore: string;
  /** Straight after a term, likewise: a "wine rack". */
  harmlessAfter: string;
}
