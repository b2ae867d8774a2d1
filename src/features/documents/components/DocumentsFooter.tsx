import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '../../../shared/ui';
import type { DocumentsModel } from '../hooks/useDocumentsScreen';

export function DocumentsFooter({ model }: { model: DocumentsModel }) {
  const { t } = useTranslation('documents');
  const { nextTab } = model;
  return (
    <ScreenFooter>
      {nextTab === 'Documents' ? (
        <Button
          label={t('upload.action')}
          icon={Upload}
          onPress={() => model.setOpenSheet({ name: 'add' })}
        />
      ) : (
        <Button label={t(`next.${nextTab}`)} onPress={() => model.showTab(nextTab)} />
      )}
    </ScreenFooter>
  );
}
