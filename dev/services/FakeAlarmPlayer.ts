import type { AlarmPlayer } from '~/common/services/AlarmPlayer';

export class FakeAlarmPlayer implements AlarmPlayer {
  isPlaying = false;

  async start(): Promise<void> {
    this.isPlaying = true;
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
  }
}
