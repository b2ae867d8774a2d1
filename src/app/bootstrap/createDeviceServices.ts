import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'react-native-localize';
import { openSettings } from 'react-native-permissions';

import { billing } from '../../shared/infrastructure/billing';
import { filePicker } from '../../shared/infrastructure/filePicker';
import { fileSystem } from '../../shared/infrastructure/fileSystem';
import { keychain } from '../../shared/infrastructure/keychain';
import { createNotifications } from '../../shared/infrastructure/notifications';
import { PdfView } from '../../shared/infrastructure/PdfView';
import { SatelliteView } from '../../shared/infrastructure/SatelliteView';
import { sharing } from '../../shared/infrastructure/sharing';
import type { AppServices } from '../../shared/services';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    languageCode: getLocales()[0].languageCode,
    keychain,
    openStorage: createAsyncStorage,
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    openPermissionSettings: () => openSettings(),
    filePicker,
    fileSystem,
    sharing,
    billing,
    notifications: createNotifications(),
    PdfView,
    SatelliteView,
  };
}
