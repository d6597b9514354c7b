import { Asset } from 'expo-asset';

import type { AlarmPlayer } from '~/common/services/AlarmPlayer';

const sound = Asset.fromModule(require('../../assets/sounds/alarm-cycle.wav'));

// The element is in the document so that browser tests can see whether it plays.
const audio = document.body.appendChild(new Audio(sound.uri));
audio.loop = true;
audio.preload = 'none';

export const browserAlarmPlayer: AlarmPlayer = {
  start: () => audio.play(),
  stop: async () => audio.pause(),
  stopLoop: async () => audio.pause(),
};
