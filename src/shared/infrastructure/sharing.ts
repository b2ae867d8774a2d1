import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import type { Sharing } from '../services';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },

  async composeSms(phoneNumber, text) {
    const recipient = phoneNumber.replace(/[^\d+]/g, '');
    // iOS does not document a body in an `sms:` URL, and Android's share intent can miss the app.
    if (Platform.OS === 'ios') {
      await Share.shareSingle({ social: Social.Sms, recipient, message: text });
    } else {
      await Linking.openURL(`sms:${recipient}?body=${encodeURIComponent(text)}`);
    }
  },
};
