import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** Follows typed text once the typing pauses, so that a request is not made for every key. */
export function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
