import { Share } from 'react-native';

import { shareService } from '../shareService.js';

const share = jest.spyOn(Share, 'share');

it('shares the text as a plain message', async () => {
  share.mockResolvedValue({ action: Share.sharedAction });

  await shareService.shareText('한빛학교\n02-555-0101');

  expect(share).toHaveBeenLastCalledWith({ message: '한빛학교\n02-555-0101' });
});

it('resolves when the user dismisses the sheet', async () => {
  share.mockResolvedValue({ action: Share.dismissedAction });

  await expect(shareService.shareText('한빛학교')).resolves.toBeUndefined();
});

it('rejects when the sheet fails to open', async () => {
  share.mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(shareService.shareText('한빛학교')).rejects.toThrow('Failed to open share dialog');
});
