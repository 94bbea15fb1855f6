import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { DEV_SERVER_URL } from '../addresses';

const inboxSchema = z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() }));

async function fetchLatestMessage(): Promise<string> {
  const response = await fetch(`${DEV_SERVER_URL}/backend/inbox`);
  const [message] = inboxSchema.parse(await response.json());
  return message ? `To: ${message.to}\n${message.subject}\n\n${message.text}` : 'No mail yet.';
}

export function Inbox(): ReactElement {
  const [text, setText] = useState<string>();
  return (
    <>
      <button onClick={() => void fetchLatestMessage().catch(String).then(setText)}>
        Check inbox
      </button>
      {text !== undefined && <pre>{text}</pre>}
    </>
  );
}
