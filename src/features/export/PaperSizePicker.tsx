import type { ReactElement } from 'react';

import { RadioIndicator } from '@/components/RadioIndicator';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import type { PaperSize } from './paperSize';

const OPTIONS: { paperSize: PaperSize; dimensions: string }[] = [
  { paperSize: 'A5', dimensions: '148 × 210 mm' },
  { paperSize: 'A4', dimensions: '210 × 297 mm' },
  { paperSize: 'Letter', dimensions: '8.5 × 11 in' },
];

interface PaperSizePickerProps {
  value: PaperSize;
  isDisabled: boolean;
  onChange: (paperSize: PaperSize) => void;
}

export function PaperSizePicker({
  value,
  isDisabled,
  onChange,
}: PaperSizePickerProps): ReactElement {
  return (
    <RowGroup title="Paper size">
      {OPTIONS.map(({ paperSize, dimensions }) => (
        <ActionRow
          key={paperSize}
          role="radio"
          aria-checked={paperSize === value}
          disabled={isDisabled}
          leading={<RadioIndicator isSelected={paperSize === value} />}
          label={paperSize}
          value={dimensions}
          trailing={null}
          onPress={() => onChange(paperSize)}
        />
      ))}
    </RowGroup>
  );
}
