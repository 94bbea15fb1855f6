import { createStore } from 'zustand';

import type { SoftKeyboard } from '@/services/softKeyboard';

import type { ConditionsStore } from '../fakes/conditions';

function isTextInput(target: EventTarget | null): target is HTMLElement {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/** With keyboard=on-screen, preview.css shows a keyboard area while a text input has focus. */
export function createSimulatedKeyboard(conditions: ConditionsStore): SoftKeyboard {
  const visibility = createStore(() => false);
  visibility.subscribe((isVisible) =>
    document.documentElement.classList.toggle('keyboard', isVisible),
  );

  document.addEventListener('focusin', ({ target }) =>
    visibility.setState(conditions.getState().keyboard === 'on-screen' && isTextInput(target)),
  );
  document.addEventListener('focusout', () => visibility.setState(false));
  // On a phone, pressing a button leaves the focus in the input. A click on the keyboard hides it.
  document.body.addEventListener('mousedown', (event) => {
    if (visibility.getState() && !isTextInput(event.target)) event.preventDefault();
  });

  return { isVisible: visibility.getState, subscribe: visibility.subscribe };
}
