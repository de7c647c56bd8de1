import { Share } from 'react-native';

export const shareService = {
  /** Opens the system share sheet. Rejects on failure, but not when the user dismisses the sheet. */
  async shareText(text) {
    await Share.share({ message: text });
  },
};
