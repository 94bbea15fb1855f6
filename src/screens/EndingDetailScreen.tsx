import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { QueryFallbackScreen } from '@/components/QueryFallbackScreen';
import { Screen } from '@/components/Screen';
import { DeleteEndingButton } from '@/features/endings/detail/DeleteEndingButton';
import { DetailBackdrop } from '@/features/endings/detail/DetailBackdrop';
import { EndingDetailView } from '@/features/endings/detail/EndingDetailView';
import { useEnding } from '@/features/endings/endingHooks';
import { useFeelings } from '@/features/feelings/useFeelings';
import type { RootScreenProps } from '@/navigation/types';

export function EndingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EndingDetail'>): ReactElement {
  const { endingId } = route.params;
  const endingQuery = useEnding(endingId);
  const feelingsQuery = useFeelings();

  const ending = endingQuery.data;
  if (!ending || endingQuery.isError) return <QueryFallbackScreen query={endingQuery} />;
  if (!feelingsQuery.data) return <QueryFallbackScreen query={feelingsQuery} />;

  return (
    <Screen
      backdrop={<DetailBackdrop book={ending.book} />}
      header={
        <HeaderBar>
          <IconButton
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate('WriteEnding', { endingId })}
          />
          <DeleteEndingButton ending={ending} />
        </HeaderBar>
      }
    >
      <EndingDetailView ending={ending} feelings={feelingsQuery.data} />
    </Screen>
  );
}
