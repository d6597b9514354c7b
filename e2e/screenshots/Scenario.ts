import type { AppDriver, TranslationKey } from './AppDriver';

export interface Scenario {
  /** The screen, then its state. It names the files. */
  name: string;
  /** A demo login, by default the manager whose data is in the language. Null is signed out. */
  account?: 'operator' | 'pharmacist' | 'owner' | null;
  /** Runs before the app starts. */
  prepare?: (app: AppDriver) => void;
  run?: (app: AppDriver) => Promise<void>;
  /** Scrolls this text to the top before each picture. */
  scrollTo?: TranslationKey;
}
