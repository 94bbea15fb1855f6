import { AccessibilityInfo } from 'react-native';

import { screenReader } from '@/device/screenReader';

it('queues an announcement with high priority', () => {
  screenReader.announceMessage('Ending saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Ending saved',
    { queue: true, priority: 'high' },
  );
});

it('sends a focus event to the element', () => {
  const element = {};

  screenReader.focusElement(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
