import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { motion } from '@/theme/metrics';

interface SheetState {
  phase: 'closed' | 'opening' | 'open' | 'closing';
  onClosed?: (() => void) | undefined;
}

export interface SheetController {
  phase: SheetState['phase'];
  open: () => void;
  /** `onClosed` runs once the modal has unmounted, when it is safe to navigate or to take focus. */
  close: (onClosed?: () => void) => void;
}

/** iOS presents one modal at a time, so a sheet that no tap requested waits until this is 0. */
export const useVisibleSheetCount = create<number>(() => 0);

export const SheetOpeningContext = createContext(false);

export function useIsSheetOpening(): boolean {
  return use(SheetOpeningContext);
}

export function useSheet(): SheetController {
  const [{ phase, onClosed }, setState] = useState<SheetState>({ phase: 'closed' });

  useEffect(() => {
    if (phase === 'closed') onClosed?.();
    if (phase === 'closed' || phase === 'open') return;
    const timer =
      phase === 'opening'
        ? setTimeout(() => setState({ phase: 'open' }), motion.sheetOpenMs)
        : setTimeout(() => setState({ phase: 'closed', onClosed }), motion.sheetCloseMs);
    return () => clearTimeout(timer);
  }, [phase, onClosed]);

  const open = useCallback(() => {
    Keyboard.dismiss();
    setState({ phase: 'opening' });
  }, []);

  const close = useCallback((onClosed?: () => void) => {
    Keyboard.dismiss();
    setState((state) => {
      if (state.phase === 'closed') return { phase: 'closed', onClosed };
      // A tap on the scrim during the exit animation must not drop the pending callback.
      return { phase: 'closing', onClosed: state.onClosed ?? onClosed };
    });
  }, []);

  return useMemo(() => ({ phase, open, close }), [phase, open, close]);
}
