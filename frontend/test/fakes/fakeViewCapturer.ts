import type { ViewCapturer } from '@/integrations/viewCapturer';

export const CAPTURED_VIEW_URI = 'file:///cache/capture.png';

export const fakeViewCapturer: ViewCapturer = {
  async captureView(viewRef) {
    if (!viewRef.current) throw new Error('viewRef must refer to a mounted view');
    return CAPTURED_VIEW_URI;
  },
};
