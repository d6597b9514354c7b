/** The alarm sound of the open app. Calls take effect in the order in which they are made. */
export interface AlarmPlayer {
  /**
   * Plays for at least 2 min, also when it is already playing.
   * `title` names the notification that carries the sound on Android.
   */
  start(title: string): Promise<void>;
  stop(): Promise<void>;
  /** Stops only the sound that would never end. Android's notification plays to its end. */
  stopLoop(): Promise<void>;
}
