import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { layout } from '@/theme/layout';
import { radii } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

const DIAMETER = 76;
const RING_WIDTH = 3;

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.ring, pressed && layout.pressed]}
    >
      <View style={[layout.centered, styles.disc]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.textPrimary,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.textPrimary },
}));
