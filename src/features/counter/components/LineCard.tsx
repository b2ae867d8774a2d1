import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LineFlags, LineNotice, LineSources } from './LineLabels';
import type { CounterLine } from '../../../shared/api';
import { formatMoney, formatQuantity, joinDetails } from '../../../shared/format';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Badge, CARD_CLASS, IconButton, Text, Toggle } from '../../../shared/ui';

interface LineCardProps {
  line: CounterLine;
  isReadOnly: boolean;
  onIncludedChange(isIncluded: boolean): void;
  onEdit(): void;
}

export function LineCard({ line, isReadOnly, onIncludedChange, onEdit }: LineCardProps) {
  const { t } = useTranslation('counter');
  const language = getCurrentLanguage();
  const description = line.description[language];
  const color = line.included ? 'foreground' : 'muted-foreground';
  return (
    // Not one accessible element, which would hide the toggle. Screen readers edit by the chevron.
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isReadOnly}
      onPress={onEdit}
      className={clsx(CARD_CLASS, 'mb-3 gap-2 px-4 pb-1.5 pt-3 active:opacity-70')}
    >
      <View className="flex-row items-center gap-3">
        <Text variant="title" color={color} className="flex-1">
          {description}
        </Text>
        {isReadOnly ? (
          <Badge
            label={t(line.included ? 'included' : 'excluded')}
            tone={line.included ? 'success' : 'neutral'}
          />
        ) : (
          <View className="-my-2">
            <Toggle
              label={t('includeLine', { description })}
              isOn={line.included}
              onChange={onIncludedChange}
            />
          </View>
        )}
      </View>
      <Text variant="secondary" color="muted-foreground" className="-mt-1.5">
        {formatCalculation(line)}
      </Text>
      <LineFlags line={line} />
      <LineNotice line={line} />
      <View className="rounded-input bg-muted p-3">
        <Text variant="secondary" color={color}>
          {line.justification[language]}
        </Text>
      </View>
      <View className={clsx('min-h-12 flex-row items-center', !isReadOnly && '-mr-3.5')}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5 py-1.5">
          <Text variant="heading" color={color} className={clsx(!line.included && 'line-through')}>
            {formatMoney(line.total)}
          </Text>
          <LineSources line={line} />
        </View>
        {!isReadOnly && (
          <IconButton
            icon={ChevronRight}
            label={t('editLine', { description })}
            variant="plain"
            onPress={onEdit}
          />
        )}
      </View>
    </Pressable>
  );
}

/** "RFG VMTL · +22 LF × $7.10" */
function formatCalculation({ code, kind, quantity, unit, unit_price }: CounterLine): string {
  const sign = kind === 'quantity_increase' ? '+' : '';
  return joinDetails(
    code,
    `${sign}${formatQuantity(quantity)} ${unit} × ${formatMoney(unit_price)}`,
  );
}
