/** The alarm sound of the open app. */
export interface AlarmPlayer {
  /**
   * Plays for at least 2 min, also when it is already playing.
   * `title` names the notification that carries the sound on Android.
   */
  start(title: string): Promise<void>;
  stop(): Promise<void>;
}
