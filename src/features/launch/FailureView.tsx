import DatabaseIcon from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { useHideSplashScreen } from '@/components/useHideSplashScreen';

const FAILURES = {
  database: {
    icon: DatabaseIcon,
    title: "Couldn't open your journal",
    message:
      "Nothing has been deleted. Free some space or restart your phone, then try again. Don't reinstall Lastleaf: that would erase your shelf.",
  },
  'newer-database': {
    icon: DatabaseIcon,
    title: 'Update Lastleaf',
    message:
      'Your journal was last opened by a newer version. It is safe, and will open once you update.',
  },
  render: {
    icon: TriangleAlert,
    title: 'Something went wrong',
    message: 'Your shelf is safe, and anything you were writing is kept as a draft.',
  },
};

interface FailureViewProps {
  failure: keyof typeof FAILURES;
  onRetry: () => unknown;
}

/** Replaces the whole app when it cannot continue. */
export function FailureView({ failure, onRetry }: FailureViewProps): ReactElement {
  const { icon, title, message } = FAILURES[failure];
  useHideSplashScreen(true);
  return (
    <Screen header={null} footer={<Button label="Try again" onPress={onRetry} />}>
      <MessageView illustration={<IconTile icon={icon} />} title={title} message={message} />
    </Screen>
  );
}
