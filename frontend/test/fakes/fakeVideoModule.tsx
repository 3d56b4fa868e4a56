import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer extends EventEmitter {
  status = 'readyToPlay';
  playing = false;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }
}

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => {
    const createdPlayer = Object.assign(new FakeVideoPlayer(), { source });
    configurePlayer(createdPlayer);
    return createdPlayer;
  });
  return player;
}

/** Exposes its player as a prop of the host view. */
export const VideoView = View;
