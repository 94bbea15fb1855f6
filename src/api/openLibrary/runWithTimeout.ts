import { AbortError } from '@/lib/abortError';
import { CatalogueError } from '@/services/openLibrary';

/**
 * Runs `operation` with a signal that aborts when it settles, after `timeoutMs`, or when
 * `callerSignal` aborts. The last two reject without waiting for `operation`: on Android, Expo's
 * fetch never settles the read of an interrupted response body.
 */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
): Promise<Result> {
  if (callerSignal?.aborted) return Promise.reject(new AbortError());

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => cancelOperation(new CatalogueError('timeout')), timeoutMs);

    function handleCallerAbort(): void {
      cancelOperation(new AbortError());
    }

    function cancelOperation(error: Error): void {
      reject(error);
      releaseResources();
    }

    function releaseResources(): void {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', handleCallerAbort);
      controller.abort();
    }

    callerSignal?.addEventListener('abort', handleCallerAbort);
    operation(controller.signal).finally(releaseResources).then(resolve, reject);
  });
}
