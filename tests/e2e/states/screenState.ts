import type { Preview, PreviewOptions } from '../support/preview';

/** One state of a screen. The screenshots and the accessibility tests visit each one. */
export interface ScreenState {
  options?: PreviewOptions;
  /** Run in order. A string or a pattern presses the button with that name. */
  steps?: (string | RegExp | ((preview: Preview) => Promise<unknown>))[];
  /** Visible once the state is reached. */
  text: string | RegExp;
}

export type ScreenStates = Record<string, ScreenState>;

const ANIMATION_DURATION_MS = 500;

export const SAMPLE_SHELF = { sampleSize: 31 };

export async function openScreenState(
  preview: Preview,
  { options, steps = [], text }: ScreenState,
) {
  await preview.open(options);
  for (const step of steps)
    await (typeof step === 'function' ? step(preview) : preview.pressButtons(step));
  await preview.waitForText(text);
  await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
  await preview.page.evaluate(() => window.resumeTimers?.());
}

/** Holds a transient state, by dropping new timers of at least `minDelayMs` until it is open. */
export function suspendTimers(minDelayMs: number) {
  return ({ page }: Preview) =>
    page.evaluate((limitMs) => {
      const setRealTimeout = window.setTimeout;
      window.resumeTimers = () => void (window.setTimeout = setRealTimeout);
      window.setTimeout = (handler, delayMs = 0) =>
        delayMs < limitMs ? setRealTimeout(handler, delayMs) : 0;
    }, minDelayMs);
}
