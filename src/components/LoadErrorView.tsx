import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { MessageView } from './MessageView';

export function LoadErrorView({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <MessageView
      illustration={<IconTile icon={TriangleAlert} />}
      title="Couldn't read your journal"
      message="Nothing has been changed or lost."
    >
      <Button label="Retry" onPress={onRetry} />
    </MessageView>
  );
}
