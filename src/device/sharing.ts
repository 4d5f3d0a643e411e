import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';

import type { SharingService } from '~/services/sharing';

export const sharingService: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async composeSms(text) {
    if (!(await Sms.isAvailableAsync())) {
      throw new Error('SMS is not available on this device');
    }
    await Sms.sendSMSAsync([], text);
  },
};
