import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
const DURATION_MS = 600;

/** True for a moment after the component mounts, if `isEnabled`. */
export function useIsJustMounted(isEnabled: boolean): boolean {
  const [isJustMounted, setIsJustMounted] = useState(isEnabled);
  useEffect(() => {
    if (!isJustMounted) return;
    const timer = setTimeout(() => setIsJustMounted(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, [isJustMounted]);
  return isJustMounted;
}
