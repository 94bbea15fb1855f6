/** React Native's AbortSignal has neither `reason` nor `throwIfAborted`. */
export class AbortError extends Error {
  override name = 'AbortError';

  constructor() {
    super('Operation was aborted by its signal');
  }
}
