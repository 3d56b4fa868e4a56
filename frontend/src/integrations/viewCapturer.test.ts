import { captureRef } from 'react-native-view-shot';

import { nativeViewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures to a PNG file, which keeps transparent corners', async () => {
  const viewRef = { current: null };

  await nativeViewCapturer.captureView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'tmpfile' });
});
