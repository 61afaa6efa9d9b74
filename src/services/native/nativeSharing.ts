import {Linking, Share} from 'react-native';

import type {Sharing} from '../Sharing';

export const nativeSharing: Sharing = {
  async shareText(title, text) {
    await Share.share({title, message: text}, {subject: title});
  },
  async composeMail(address, subject, body) {
    await Linking.openURL(
      `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    );
  },
};
