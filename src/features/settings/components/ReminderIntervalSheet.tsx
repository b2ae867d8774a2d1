import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, ChipGroup, ListRow, Sheet, Stepper, Text } from '../../../shared/ui';

const MIN_DAY_COUNT = 3;
const MAX_DAY_COUNT = 30;
const PRESET_DAY_COUNTS = [MIN_DAY_COUNT, 7, 14, MAX_DAY_COUNT];

interface ReminderIntervalSheetProps {
  initialDayCount: number;
  isPending: boolean;
  onSave(dayCount: number): void;
  onClose(): void;
}

export function ReminderIntervalSheet({
  initialDayCount,
  isPending,
  onSave,
  onClose,
}: ReminderIntervalSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const [dayCount, setDayCount] = useState(initialDayCount);
  return (
    <Sheet
      title={t('reminders.title')}
      footer={
        <Button label={t('common:save')} isPending={isPending} onPress={() => onSave(dayCount)} />
      }
      onClose={onClose}
    >
      <Text color="muted-foreground">{t('reminders.explanation')}</Text>
      <CardList>
        <ListRow
          title={t('reminders.days')}
          trailing={
            <Stepper
              label={t('reminders.days')}
              value={dayCount}
              min={MIN_DAY_COUNT}
              max={MAX_DAY_COUNT}
              onChange={setDayCount}
            />
          }
        />
      </CardList>
      <ChipGroup
        options={PRESET_DAY_COUNTS}
        getLabel={count => t('reminders.dayCount', { count })}
        isSelected={count => count === dayCount}
        onPress={count => setDayCount(count)}
      />
    </Sheet>
  );
}
