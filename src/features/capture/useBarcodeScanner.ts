import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { parseIsbn } from '@/features/lookup/isbn';
import { useServices } from '@/services/servicesContext';

/** How long the warning stays after the last frame that had a code other than an ISBN. */
const WARNING_DURATION_MS = 3000;

interface BarcodeScanner {
  handleCodes: (codes: string[]) => void;
  hasOtherCode: boolean;
}

/** Calls `onIsbn` once each time the screen is focused, however many frames report the code. */
export function useBarcodeScanner(onIsbn: (isbn: string) => void): BarcodeScanner {
  const { haptics } = useServices();
  const [hasOtherCode, setHasOtherCode] = useState(false);
  const hasScannedRef = useRef(false);
  const warningTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      hasScannedRef.current = false;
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
    hasScannedRef.current = true;
    haptics.playSuccess();
    onIsbn(isbn);
  }

  return { handleCodes, hasOtherCode };
}
