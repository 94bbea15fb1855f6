import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { useVisibleSheetCount } from '@/components/sheet/useSheet';
import { useScreenInsets } from '@/components/useScreenInsets';
import { useIsForeground } from '@/lib/useIsForeground';
import type { CameraViewProps } from '@/services/camera';
import { CAMERA_OVERLAY_COLOR, COLORS } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/theme';

import { CameraUnavailableView } from './CameraUnavailableView';
import { useCameraAccess } from './useCameraAccess';

interface CameraScreenProps {
  title: string;
  /** Why this screen needs the camera. It is shown when the permission is denied. */
  purpose: string;
  renderCamera: (props: CameraViewProps) => ReactElement;
  viewfinder: ReactElement;
  /** The instructions and buttons below the viewfinder. */
  children: ReactNode;
}

/** A live camera that runs only while its screen is focused and the app is in the foreground. */
export function CameraScreen({
  title,
  purpose,
  renderCamera,
  viewfinder,
  children,
}: CameraScreenProps): ReactElement {
  const { access, recheckAccess } = useCameraAccess();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const isUnderSheet = useVisibleSheetCount() > 0;
  const isActive = useIsForeground() && isFocused && !isUnderSheet;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasSessionFailed, setHasSessionFailed] = useState(false);

  function restartCamera(): void {
    setHasSessionFailed(false);
    recheckAccess();
  }

  const status = hasSessionFailed ? 'failed' : access.status;
  if (status !== 'granted' && status !== 'pending') {
    return <CameraUnavailableView reason={status} purpose={purpose} onRetry={restartCamera} />;
  }

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.screen}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Suspense>
            {access.status === 'granted' &&
              renderCamera({
                isActive,
                isTorchOn: isActive && isTorchOn,
                onError: () => setHasSessionFailed(true),
              })}
          </Suspense>
        </View>
        <View style={styles.overlay}>
          <HeaderBar title={title} backLabel="Close">
            {access.status === 'granted' && access.device.hasTorch && (
              <IconButton
                icon={Flashlight}
                label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
                isActive={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </HeaderBar>
        </View>
        <View style={[layout.contentColumn, layout.centered, styles.viewfinder]}>{viewfinder}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.overlay, styles.controls]}
          contentContainerStyle={[
            layout.contentColumn,
            styles.controlsContent,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  overlay: { backgroundColor: CAMERA_OVERLAY_COLOR },
  viewfinder: { flex: 1, minHeight: '30%', paddingVertical: spacing.lg },
  controls: { flexGrow: 0, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  controlsContent: { gap: spacing.lg, paddingTop: spacing.gutter },
});
