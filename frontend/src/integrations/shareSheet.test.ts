import { Share } from 'react-native';

import { systemShareSheet } from './shareSheet';

test('shares the text as the message, which both platforms accept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemShareSheet.shareText('Join my room');

  expect(share).toHaveBeenCalledWith({ message: 'Join my room' });
});
