import type { ReactElement } from 'react';

import { ColorDot } from '@/components/ColorDot';
import { ActionRow } from '@/components/Row';
import type { FeelingWithCount } from '@/domain/feeling';
import { formatCount } from '@/lib/text';
import { getFeelingColor } from '@/theme/feelingColors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface FeelingRowProps {
  feeling: FeelingWithCount;
  onPress: (feeling: FeelingWithCount) => void;
}

export function FeelingRow({ feeling, onPress }: FeelingRowProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const color = feeling.isHidden ? colors.border : getFeelingColor(feeling.id, colorScheme);
  return (
    <ActionRow
      leading={<ColorDot color={color} size={spacing.md} />}
      label={feeling.label}
      value={`${feeling.isHidden ? 'Hidden · ' : ''}${formatCount(feeling.endingCount, 'ending')}`}
      onPress={() => onPress(feeling)}
    />
  );
}
