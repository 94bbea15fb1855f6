import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { conditionsSchema, type ConditionsStore } from '../fakes/conditions';
import type { FakeServices } from '../fakes/fakeServices';
import { TEST_LOGINS } from '../firebase/testLogins';
import { SAMPLE_ENDINGS } from '../samples/sampleEndings';
import { Inbox } from './Inbox';

interface ControlPanelProps {
  conditions: ConditionsStore;
  fakes: FakeServices;
}

export function ControlPanel({ conditions, fakes }: ControlPanelProps): ReactElement {
  const values: Record<string, string> = useStore(conditions);
  const lastSystemCall = useStore(fakes.systemCalls).at(-1)?.split('(')[0];

  return (
    <>
      <h1>Lastleaf preview</h1>
      <button onClick={() => location.assign(`?sampleSize=${SAMPLE_ENDINGS.length}`)}>
        Load sample shelf
      </button>
      {Object.entries(conditionsSchema.shape).map(([name, schema]) => (
        <label key={name}>
          {name}
          <select
            name={name}
            value={values[name]}
            onChange={({ target }) =>
              conditions.setState(conditionsSchema.parse({ ...values, [name]: target.value }))
            }
          >
            {schema.unwrap().options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={fakes.notifications.pressNotification}>Press the reminder</button>
      <Inbox />
      <p>
        Test logins:{' '}
        {Object.values(TEST_LOGINS)
          .map(({ email }) => email)
          .join(', ')}
        . Password: {TEST_LOGINS.free.password}
      </p>
      <p>Last system call: {lastSystemCall}</p>
    </>
  );
}
