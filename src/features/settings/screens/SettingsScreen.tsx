import Database from 'lucide-react-native/icons/database';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { version } from '../../../../package.json';
import {
  Button,
  CardList,
  ListRow,
  QueryView,
  Screen,
  ScreenBody,
  Text,
  TitleHeader,
} from '../../../shared/ui';
import { CompanyCard } from '../components/CompanyCard';
import { PreferenceList } from '../components/PreferenceList';
import { SettingsSheet } from '../components/SettingsSheet';
import { useSettingsScreen } from '../hooks/useSettingsScreen';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const model = useSettingsScreen();
  const showSignOutSheet = () => model.setOpenSheet('signOut');
  return (
    <Screen>
      <TitleHeader
        title={t('common:tabs.settings')}
        trailing={
          model.accountQuery.isLoadingError && (
            <Button label={t('signOut.action')} variant="link" onPress={showSignOutSheet} />
          )
        }
      />
      <QueryView query={model.accountQuery}>
        {user => (
          <ScreenBody onRefresh={model.accountQuery.refetch}>
            <CompanyCard user={user} onPress={model.showCompanyDetails} />
            <PreferenceList user={user} model={model} />
            <CardList>
              <ListRow
                icon={Scale}
                tone="neutral"
                title={t('disclaimer.title')}
                subtitle={t('disclaimer.message')}
              />
              <ListRow
                icon={Database}
                tone="neutral"
                title={t('licenses.title')}
                onPress={() => model.setOpenSheet('licenses')}
              />
            </CardList>
            <CardList>
              <ListRow
                icon={LogOut}
                tone="neutral"
                title={t('signOut.action')}
                onPress={showSignOutSheet}
              />
              <ListRow
                icon={Trash}
                tone="destructive"
                title={t('deleteAccount.action')}
                onPress={model.showDeletionSheet}
              />
            </CardList>
            <Text variant="secondary" color="muted-foreground" className="text-center">
              {t('footer', { email: user.email, version })}
            </Text>
          </ScreenBody>
        )}
      </QueryView>
      <SettingsSheet model={model} />
    </Screen>
  );
}
