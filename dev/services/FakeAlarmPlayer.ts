import type { AlarmPlayer } from '~/common/services/AlarmPlayer';

/** Behaves like Android's player, whose sound is a notification and not a loop. */
export class FakeAlarmPlayer implements AlarmPlayer {
  isPlaying = false;

  async start(): Promise<void> {
    this.isPlaying = true;
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
  }

  async stopLoop(): Promise<void> {}
}
