import { useState } from 'react';

import { useDebounced } from './useDebounced';

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The text once typing pauses, or undefined when it is empty. */
  q: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  return { text, setText, q: useDebounced(text.trim()) || undefined };
}
