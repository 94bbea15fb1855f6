/** The visibility of the on-screen keyboard, in the shape that `useSyncExternalStore` takes. */
export interface SoftKeyboard {
  isVisible: () => boolean;
  subscribe: (listener: () => void) => () => void;
}
