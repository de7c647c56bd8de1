import * as Clipboard from 'expo-clipboard';

export const clipboardService = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
