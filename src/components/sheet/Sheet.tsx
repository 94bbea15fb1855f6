import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { SheetOpeningContext } from './useSheet';

/** A bottom sheet. Its children are mounted only while it is visible, so their state resets. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { controller, title } = props;
  if (controller.phase === 'closed') return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => controller.close()}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <SheetOpeningContext value={controller.phase === 'opening'}>
          <SheetPanel {...props} />
        </SheetOpeningContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
