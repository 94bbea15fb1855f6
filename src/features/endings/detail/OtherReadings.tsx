import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LoadErrorView } from '@/components/LoadErrorView';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Ending } from '@/domain/ending';
import { type Feeling, getFeelingLabels } from '@/domain/feeling';
import { formatLongDate } from '@/lib/dates';
import type { RootNavigation } from '@/navigation/types';

import { useReadings } from '../endingHooks';

interface OtherReadingsProps {
  ending: Ending;
  feelings: Feeling[];
}

export function OtherReadings({ ending, feelings }: OtherReadingsProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const readingsQuery = useReadings(ending.book);
  if (readingsQuery.isError) return <LoadErrorView onRetry={readingsQuery.refetch} />;

  const otherReadings = readingsQuery.data?.filter(({ id }) => id !== ending.id);
  if (!otherReadings?.length) return null;

  return (
    <RowGroup title="Other readings">
      {otherReadings.map(({ id, finishedOn, feelingIds }) => (
        <ActionRow
          key={id}
          label={formatLongDate(finishedOn)}
          description={getFeelingLabels(feelings, feelingIds).join(' · ')}
          onPress={() => navigation.replace('EndingDetail', { endingId: id })}
        />
      ))}
    </RowGroup>
  );
}
