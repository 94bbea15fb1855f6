import type { HostInstance } from 'react-native';

export interface ScreenReader {
  announceMessage: (message: string) => void;
  focusElement: (element: HostInstance) => void;
}
