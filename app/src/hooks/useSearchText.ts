import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The text once typing pauses, or undefined when it is empty. */
  q: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, q: settled || undefined };
}
