import { useVerdictQuery } from '@/api/reports';

interface HiddenState {
  label: string;
  tone: 'warning' | 'danger';
  explanation: string;
}

/** Why something of the member's own is hidden: it waits for a moderator, or one has decided. */
export function useHiddenState(id: string): HiddenState {
  const verdict = useVerdictQuery({ params: { id } }).currentData;
  if (!verdict) return { label: 'Hidden', tone: 'warning', explanation: 'It was reported.' };
  if (verdict.upheld) {
    const explanation = verdict.reason ? `Their reason: ${verdict.reason}` : 'A report on it was upheld.';
    return { label: 'Hidden by a moderator', tone: 'danger', explanation };
  }
  return {
    label: 'Under review',
    tone: 'warning',
    explanation: 'It was reported, and a moderator will decide.',
  };
}
