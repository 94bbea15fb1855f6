import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { parseIsbn } from '@/features/lookup/isbn';
import { useServices } from '@/services/servicesContext';

/** How long the warning stays after the last frame that had a code other than an ISBN. */
const WARNING_DURATION_MS = 3000;

/** After Back, the same book is usually still in view and would reopen its matches at once. */
const RESCAN_DELAY_MS = 4000;

interface BarcodeScanner {
  handleCodes: (codes: string[]) => void;
  hasOtherCode: boolean;
}

/** Calls `onIsbn` once each time the screen is focused, however many frames report the code. */
export function useBarcodeScanner(onIsbn: (isbn: string) => void): BarcodeScanner {
  const { haptics } = useServices();
  const [hasOtherCode, setHasOtherCode] = useState(false);
  const hasScannedRef = useRef(false);
  const lastIsbnRef = useRef<string>(undefined);
  const focusedAtMsRef = useRef(0);
  const warningTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      hasScannedRef.current = false;
      focusedAtMsRef.current = Date.now();
      setHasOtherCode(false);
      return () => clearTimeout(warningTimerRef.current);
    }, []),
  );

  function handleCodes(codes: string[]): void {
    if (hasScannedRef.current || codes.length === 0) return;
    const isbn = codes.map(parseIsbn).find((candidate) => candidate !== null);
    clearTimeout(warningTimerRef.current);
    setHasOtherCode(isbn === undefined);
    if (isbn === undefined) {
      warningTimerRef.current = setTimeout(() => setHasOtherCode(false), WARNING_DURATION_MS);
      return;
    }
    if (isbn === lastIsbnRef.current && Date.now() - focusedAtMsRef.current < RESCAN_DELAY_MS)
      return;
    hasScannedRef.current = true;
    lastIsbnRef.current = isbn;
    haptics.playSuccess();
    onIsbn(isbn);
  }

  return { handleCodes, hasOtherCode };
}
