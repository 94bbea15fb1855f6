import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** Reports a failed write to the database or to a file. */
export function WriteErrorNotice({ title }: { title: string }): ReactElement {
  return <Notice title={title} message="Check that your phone has free space, then try again." />;
}
