import { type ReactElement, useState } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallbackScreen';
import { InfoRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import type { FeelingWithCount } from '@/domain/feeling';
import { DeleteFeelingPrompt } from '@/features/feelings/DeleteFeelingPrompt';
import { EditFeelingForm } from '@/features/feelings/EditFeelingForm';
import { FeelingRow } from '@/features/feelings/FeelingRow';
import { useFeelings } from '@/features/feelings/useFeelings';
import type { RootScreenProps } from '@/navigation/types';

interface Selection {
  feeling: FeelingWithCount;
  isDeleting: boolean;
}

export function ManageFeelingsScreen({
  navigation,
}: RootScreenProps<'ManageFeelings'>): ReactElement {
  const feelingsQuery = useFeelings();
  const sheet = useSheet();
  const [selection, setSelection] = useState<Selection>();

  const feelings = feelingsQuery.data;
  if (!feelings) return <QueryFallbackScreen query={feelingsQuery} />;

  function selectFeeling(feeling: FeelingWithCount): void {
    setSelection({ feeling, isDeleting: false });
    sheet.open();
  }

  function renderRow(feeling: FeelingWithCount): ReactElement {
    return <FeelingRow key={feeling.id} feeling={feeling} onPress={selectFeeling} />;
  }

  const customFeelings = feelings.filter(({ isPreset }) => !isPreset);
  return (
    <Screen>
      <ScreenTitle title="Feelings" subtitle="Put them in your own words." />
      <RowGroup title="Your own">
        {customFeelings.map(renderRow)}
        {customFeelings.length === 0 && (
          <InfoRow label="None yet" description="Choose “New feeling…” when you write an ending." />
        )}
      </RowGroup>
      <RowGroup title="Presets" footnote="Presets can be renamed or hidden, but not deleted.">
        {feelings.filter(({ isPreset }) => isPreset).map(renderRow)}
      </RowGroup>
      {selection && (
        <Sheet
          controller={sheet}
          title={selection.isDeleting ? `Delete “${selection.feeling.label}”?` : 'Edit feeling'}
        >
          {selection.isDeleting ? (
            <DeleteFeelingPrompt
              feeling={selection.feeling}
              onDone={sheet.close}
              onEditEnding={(endingId) =>
                sheet.close(() => navigation.push('WriteEnding', { endingId }))
              }
            />
          ) : (
            <EditFeelingForm
              feeling={selection.feeling}
              feelings={feelings}
              onDone={sheet.close}
              onRequestDelete={() => setSelection({ ...selection, isDeleting: true })}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
