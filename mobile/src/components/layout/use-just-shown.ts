import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** True while the second half of a double tap on the previous screen could still land on this one. */
export function useJustShown(): boolean {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justShown;
}
