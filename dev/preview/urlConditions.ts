import { createStore } from 'zustand';

import { conditionsSchema, type ConditionsStore } from '../fakes/conditions';

/** Keeps the conditions in the query string, such as `?network=offline`, so they survive a reload. */
export function createUrlConditions(): ConditionsStore {
  const defaults: Record<string, string> = conditionsSchema.parse({});
  const store = createStore(() =>
    conditionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search))),
  );

  store.subscribe((conditions) => {
    const url = new URL(location.pathname, location.origin);
    for (const [name, value] of Object.entries(conditions)) {
      if (value !== defaults[name]) url.searchParams.set(name, value);
    }
    history.replaceState(null, '', url);
  });
  return store;
}
