import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import chimeSound from '../../assets/chime.wav';

export interface ChimeService {
  play(): Promise<void>;
}

let player: AudioPlayer | undefined;

export const deviceChime: ChimeService = {
  async play() {
    // A kitchen timer has to be heard over a podcast, and with the ringer off.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(chimeSound);
    await player.seekTo(0);
    player.play();
  },
};
