import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitAddress } from '../../../shared/format';
import { BackHeader, Button, Screen, ScreenBody, ScreenFooter, Text } from '../../../shared/ui';
import { PinControls } from '../components/PinControls';
import { SatelliteMap } from '../components/SatelliteMap';
import { useConfirmPropertyScreen } from '../hooks/useConfirmPropertyScreen';

export function ConfirmPropertyScreen() {
  const { t } = useTranslation(['newClaim', 'claims']);
  const model = useConfirmPropertyScreen();
  const { street, locality } = splitAddress(model.address);
  return (
    <Screen>
      <BackHeader title={t('claims:newClaim')} />
      <ScreenBody>
        <View>
          <Text variant="heading">{street}</Text>
          {locality ? <Text color="muted-foreground">{locality}</Text> : null}
        </View>
        <SatelliteMap map={model.map} isPinMovable={model.isAdjustingPin} />
        {model.isAdjustingPin && !model.map.hasFailed && (
          <PinControls
            map={model.map}
            hint={t(model.isAddressLocated ? 'movePinHint' : 'placePinHint')}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t(model.canConfirm ? 'confirmProperty' : 'saveClaim')}
          icon={Check}
          isPending={model.isSaving}
          onPress={model.saveClaim}
        />
        {!model.isAdjustingPin && !model.map.hasFailed && (
          <Button
            label={t('adjustPin')}
            icon={Move}
            variant="secondary"
            onPress={model.startAdjustingPin}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
