import { setStringAsync } from 'expo-clipboard';

import { clipboardService } from '../clipboardService.js';

jest.mock('expo-clipboard');

it('copies the text', async () => {
  await clipboardService.copyText('서울특별시 종로구 배움로 12');

  expect(setStringAsync).toHaveBeenLastCalledWith('서울특별시 종로구 배움로 12');
});

it('rejects when the clipboard is unavailable', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await expect(clipboardService.copyText('한빛학교')).rejects.toThrow('Clipboard unavailable');
});
