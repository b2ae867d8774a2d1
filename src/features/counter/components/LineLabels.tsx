import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CounterLine } from '../../../shared/api';
import { Badge, Notice } from '../../../shared/ui';

export function LineFlags({ line }: { line: CounterLine }) {
  const { t } = useTranslation('counter');
  if (!line.payable_on_completion && !line.is_edited) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {line.payable_on_completion && (
        <Badge tone="warning" icon={Flag} label={t('editor.payable_on_completion.label')} />
      )}
      {line.is_edited && <Badge icon={Pencil} label={t('edited')} />}
    </View>
  );
}

export function LineNotice({ line }: { line: CounterLine }) {
  const { t } = useTranslation('counter');
  if (line.review_reason) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t(`review.${line.review_reason}.title`)}
        message={t(`review.${line.review_reason}.message`)}
      />
    );
  }
  if (line.exclusion_reason && !line.included) {
    return (
      <Notice tone="info" icon={Info} title={t(`exclusionReasons.${line.exclusion_reason}`)} />
    );
  }
  return null;
}

/** Whether the line cites the building code, and where its price comes from. */
export function LineSources({ line }: { line: CounterLine }) {
  const { t } = useTranslation('counter');
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {line.has_code_citation && <Badge tone="info" icon={Scale} label={t('codeCitation')} />}
      <Badge label={t(`priceSources.${line.price_source ?? 'saved'}`)} />
    </View>
  );
}
