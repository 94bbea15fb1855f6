import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { InlineDatePickerProps } from '@/services/datePicker';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const COLUMN_PERCENT = 100 / 7;

/** Stands in for the inline calendar of iOS. */
export function FakeCalendar({
  value,
  maximumDate,
  onChange,
}: InlineDatePickerProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(value));
  const shiftMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));

  return (
    <View>
      <View style={[layout.row, styles.header]}>
        <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => shiftMonth(-12)} />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => shiftMonth(-1)} />
        <AppText variant="label" isCentered style={layout.fill}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => shiftMonth(1)} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={() => shiftMonth(12)} />
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${(getISODay(month) - 1) * COLUMN_PERCENT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => (
          <Pressable
            key={day.getDate()}
            role="button"
            aria-label={format(day, 'd MMMM yyyy')}
            disabled={day > maximumDate}
            onPress={() => onChange(day)}
            style={[
              layout.centered,
              styles.day,
              isSameDay(day, value) && styles.selected,
              day > maximumDate && layout.disabled,
            ]}
          >
            <AppText variant="label" color={isSameDay(day, value) ? 'onAccent' : 'textPrimary'}>
              {day.getDate()}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.xs, marginBottom: spacing.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * sizes.touchTarget,
  },
  day: { width: `${COLUMN_PERCENT}%`, height: sizes.touchTarget, borderRadius: radii.pill },
  selected: { backgroundColor: colors.accent },
}));
