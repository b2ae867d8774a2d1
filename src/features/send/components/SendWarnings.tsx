import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import type { Language, SendOverview } from '../../../shared/api';
import { joinDetails } from '../../../shared/format';
import { getCurrentLanguage } from '../../../shared/i18n';
import type { ClaimTabName } from '../../../shared/navigation';
import { CardList, ListRow } from '../../../shared/ui';

interface SendWarningsProps {
  overview: SendOverview;
  /** The PDF's language. */
  language: Language;
  onShowTab(tab: ClaimTabName): void;
  onShowCompanyDetails(): void;
}

export function SendWarnings({
  overview,
  language,
  onShowTab,
  onShowCompanyDetails,
}: SendWarningsProps) {
  const { t } = useTranslation('send');
  const untranslatedLines = overview.one_language_edits
    .filter(edit => edit.edited_language !== language)
    .map(edit => edit.description[getCurrentLanguage()]);
  const hasMissingPhotos = overview.missing_photo_count > 0;
  if (!overview.is_company_missing && !hasMissingPhotos && untranslatedLines.length === 0) {
    return null;
  }
  return (
    <CardList>
      {overview.is_company_missing && (
        <ListRow
          icon={Building}
          tone="warning"
          title={t('company.title')}
          subtitle={t('company.message')}
          onPress={onShowCompanyDetails}
        />
      )}
      {hasMissingPhotos && (
        <ListRow
          icon={Camera}
          tone="warning"
          title={t('warnings.missingPhotos', { count: overview.missing_photo_count })}
          subtitle={t('warnings.missingPhotosHint')}
          onPress={() => onShowTab('Photos')}
        />
      )}
      {untranslatedLines.length > 0 && (
        <ListRow
          icon={Languages}
          tone="warning"
          title={t(`warnings.untranslated.${language}`)}
          subtitle={joinDetails(...untranslatedLines)}
          onPress={() => onShowTab('Counter')}
        />
      )}
    </CardList>
  );
}
