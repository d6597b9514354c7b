import type { RoomType } from '../../src/modules/organisation/organisation.schemas.js';
import type { Profile } from './profiles.js';

/** A departure from normal operation. */
export interface Fault {
  /** The value that the temperature or humidity approaches. */
  temperature?: number;
  humidity?: number;
  isSilent?: boolean;
}

/** Times count back from the start of the dev server. */
export interface Incident extends Fault {
  startedHoursAgo: number;
  /** Omitted for an incident that is still going on. */
  durationMin?: number;
  /** With a note, the customer's first user acknowledges the alert and writes it. */
  note?: string;
}

export interface DemoSensor {
  name: string;
  battery?: number;
  alarmDelayMin?: number;
  incidents?: Incident[];
  limitChange?: { daysAgo: number; previousTempMax: number };
  retiredDaysAgo?: number;
}

export interface DemoRoom {
  name: string;
  type: RoomType;
  profile: Profile;
  sensors: DemoSensor[];
}

export interface DemoSite {
  name: string;
  branchCode: string;
  subscription: { plan: string; endsInDays: number };
  rooms: DemoRoom[];
}

export interface DemoUser {
  email: string;
  displayName: string;
  role: 'operator' | 'manager' | 'owner';
  /** The names of an operator's sites and rooms. */
  scopeNames?: string[];
  isDisabled?: boolean;
}

export interface DemoCustomer {
  name: string;
  locale: 'en' | 'ar';
  users: [DemoUser, ...DemoUser[]];
  sites: DemoSite[];
}
