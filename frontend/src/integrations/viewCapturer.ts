import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapturer {
  /** Resolves with the URI of a temporary PNG file. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}

export const nativeViewCapturer: ViewCapturer = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
};
