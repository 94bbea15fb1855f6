import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { useScreenInsets } from '@/components/useScreenInsets';
import { formatCount } from '@/lib/text';
import type { RootNavigation } from '@/navigation/types';
import { useSetting, useSettingsStore } from '@/state/settings';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { BAR_MAX_FONT_SCALE, typography } from '@/theme/typography';

import { ShelfSearchField } from './ShelfSearchField';
import { HEADER_COLLAPSE_DISTANCE, useHeaderCollapse } from './useHeaderCollapse';

interface ShelfHeaderProps {
  endingCount: number;
  scrollOffset: SharedValue<number>;
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
  /** The filter chips. */
  children: ReactNode;
}

function ViewToggle(): ReactElement {
  const settingsStore = useSettingsStore();
  const otherView = useSetting('shelfView') === 'covers' ? 'spines' : 'covers';
  return (
    <IconButton
      icon={otherView === 'spines' ? Library : LayoutGrid}
      label={`Show ${otherView}`}
      onPress={() => settingsStore.setState({ shelfView: otherView })}
    />
  );
}

export function ShelfHeader({
  endingCount,
  scrollOffset,
  searchText,
  onChangeSearchText,
  children,
}: ShelfHeaderProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const styles = useStyles();
  const insets = useScreenInsets();
  const collapse = useHeaderCollapse(scrollOffset);
  const hasEndings = endingCount > 0;

  return (
    <Animated.View style={[styles.header, { paddingTop: insets.top }, collapse.header]}>
      <Animated.View style={[styles.titleRow, collapse.titleRow]}>
        {searchText !== null ? (
          <ShelfSearchField value={searchText} onChange={onChangeSearchText} />
        ) : (
          <>
            <View style={layout.fill}>
              <Animated.View style={[styles.title, collapse.title]}>
                <AppText
                  role="heading"
                  variant="screenTitle"
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                >
                  Shelf
                </AppText>
              </Animated.View>
              <Animated.View style={collapse.caption}>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                >
                  {hasEndings ? `${formatCount(endingCount, 'ending')} kept` : 'Only on this phone'}
                </AppText>
              </Animated.View>
            </View>
            <View style={styles.buttons}>
              {hasEndings && (
                <IconButton
                  icon={Search}
                  label="Search shelf"
                  onPress={() => onChangeSearchText('')}
                />
              )}
              {hasEndings && <ViewToggle />}
              <IconButton
                icon={SettingsIcon}
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
          </>
        )}
      </Animated.View>
      {children}
      <Animated.View style={collapse.border}>
        <Divider />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    gap: spacing.sm,
    marginBottom: -HEADER_COLLAPSE_DISTANCE,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: typography.screenTitle.lineHeight + typography.caption.lineHeight,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { transformOrigin: 'left' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
}));
