import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { LoadErrorView } from '@/components/LoadErrorView';
import { useHideSplashScreen } from '@/components/useHideSplashScreen';
import { useEndingSummaries } from '@/features/endings/endingHooks';
import { useFeelings } from '@/features/feelings/useFeelings';
import { HIGHLIGHT_DELAY_MS } from '@/features/shelf/SavedBookHighlight';
import { ShelfView } from '@/features/shelf/ShelfView';
import type { RootScreenProps } from '@/navigation/types';
import { layout } from '@/theme/layout';
import { motion } from '@/theme/metrics';

export function ShelfScreen({ navigation, route }: RootScreenProps<'Shelf'>): ReactElement | null {
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const endingsQuery = useEndingSummaries();
  const feelingsQuery = useFeelings();
  const savedEndingId = route.params?.savedEndingId;
  useHideSplashScreen(!endingsQuery.isPending && !feelingsQuery.isPending);

  useEffect(() => {
    if (savedEndingId === undefined) return;
    const endHighlight = (): void => navigation.setParams({ savedEndingId: undefined });
    const timer = setTimeout(endHighlight, HIGHLIGHT_DELAY_MS + motion.highlightMs);
    return () => clearTimeout(timer);
  }, [navigation, savedEndingId]);

  const openEnding = useCallback(
    (endingId: string) => navigation.navigate('EndingDetail', { endingId }),
    [navigation],
  );

  if (endingsQuery.isError) return <LoadErrorView onRetry={endingsQuery.refetch} />;
  if (feelingsQuery.isError) return <LoadErrorView onRetry={feelingsQuery.refetch} />;
  if (endingsQuery.isPending || feelingsQuery.isPending) return null;

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ShelfView
        endings={endingsQuery.data}
        feelings={feelingsQuery.data}
        width={width}
        savedEndingId={savedEndingId}
        onOpenEnding={openEnding}
      />
    </View>
  );
}
