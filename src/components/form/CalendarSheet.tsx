import { SheetModal } from '@/components/layout/SheetModal';
import { Button, type ButtonProps } from '@/components/ui/Button';

import { type DateLimits, MonthCalendar } from './MonthCalendar';

interface CalendarSheetProps extends DateLimits {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (date: string) => void;
  /** A button under the calendar, such as "No end date". */
  action?: ButtonProps;
}

/** Chooses one date, then closes. */
export function CalendarSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  action,
  ...limits
}: CalendarSheetProps) {
  return (
    <SheetModal visible={visible} onClose={onClose} title={title}>
      <MonthCalendar
        {...limits}
        startDate={value}
        onDayPress={(date) => {
          onChange(date);
          onClose();
        }}
      />
      {action && <Button variant="tonal" {...action} />}
    </SheetModal>
  );
}
