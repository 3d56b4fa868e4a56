import { useEffect, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { PageChannel } from './pageChannel';

export type EditorInput = 'title' | 'body' | 'instruction';

type KeyboardTargetState = {
  /** The input that the keyboard is open for, or null while it is closed. */
  keyboardTarget: EditorInput | null;
  setFocusedInput(input: EditorInput): void;
};

/** Ignores blur events, because the keyboard remains visible until the end of its closing animation. */
export function useKeyboardTarget(channel: PageChannel): KeyboardTargetState {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [focusedInput, setFocusedInput] = useState<EditorInput>('title');

  useEffect(
    () =>
      channel.onEvent((event) => {
        if (event.type === 'page-focused') setFocusedInput('body');
      }),
    [channel],
  );

  return { keyboardTarget: isKeyboardVisible ? focusedInput : null, setFocusedInput };
}
