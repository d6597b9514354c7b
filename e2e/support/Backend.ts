import type { APIRequestContext } from '@playwright/test';

import type { ApiSchema } from '~/common/api/ApiClient';

import { getRelativeDate } from './getRelativeDate';

export const PASSWORD = 'correct horse battery';

export interface Organisation {
  customer: ApiSchema<'Customer'>;
  site: ApiSchema<'Site'>;
  room: ApiSchema<'Room'>;
  subscription: Pick<ApiSchema<'Subscription'>, 'id' | 'plan' | 'startDate' | 'endDate'>;
}

interface SensorValues {
  name: string;
  roomId: string;
  model: string;
  tempMin: number;
  tempMax: number;
  humMin: number;
  humMax: number;
  cautionMargin: number;
  offlineAfterMin: number;
  alarmDelayMin: number;
}

export type Sensor = SensorValues & { id: string; imei: string; deviceKey: string };

export type User = ApiSchema<'User'>;

interface Reading {
  temperature: number;
  /** Defaults to now. */
  at?: Date;
  humidity?: number;
  battery?: number;
  signal?: number;
}

/** Creates records on the test server. Tests share its database, so each creates its own customer. */
export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  /** A customer with the site "Central Warehouse", the room "Vaccine cold room" and a subscription. */
  createOrganisation(
    values: { name?: string; subscription?: Partial<Organisation['subscription']> } = {}
  ): Promise<Organisation> {
    const subscription = {
      startDate: getRelativeDate(-165),
      endDate: getRelativeDate(200),
      ...values.subscription,
    };
    return this.post('/fixtures/organisations', { ...values, subscription });
  }

  createSite({ customer }: Organisation, name: string): Promise<Organisation['site']> {
    return this.post('/fixtures/sites', { customer, values: { name } });
  }

  createRoom(
    site: Organisation['site'],
    values: Partial<Organisation['room']>
  ): Promise<Organisation['room']> {
    return this.post('/fixtures/rooms', { site, values });
  }

  /** By default "Door side", in the organisation's room, with limits of 2 to 8 °C. */
  createSensor(organisation: Organisation, values: Partial<SensorValues> = {}): Promise<Sensor> {
    return this.post('/fixtures/sensors', { organisation, values });
  }

  /** By default a manager. The password is PASSWORD. */
  createUser(
    organisation: Organisation,
    values: Partial<User & { disabledAt: Date }> = {}
  ): Promise<User> {
    return this.post('/fixtures/users', { organisation, values, password: PASSWORD });
  }

  /** Posts through the real ingest route. */
  async postReadings({ deviceKey }: Sensor, readings: Reading[]): Promise<void> {
    const defaults = { at: new Date(), battery: 90, signal: 3 };
    await this.post(
      '/ingest/readings',
      { readings: readings.map(reading => ({ ...defaults, ...reading })) },
      { Authorization: `Bearer ${deviceKey}` }
    );
  }

  /** What the local SMTP server has received for `email`. */
  async getMails(email: string): Promise<{ subject: string; text: string }[]> {
    const response = await this.request.get('/fixtures/mails', { params: { to: email } });
    return response.json();
  }

  private async post<Result>(
    url: string,
    data: object,
    headers?: Record<string, string>
  ): Promise<Result> {
    const response = await this.request.post(url, { data, headers, failOnStatusCode: true });
    return response.json();
  }
}
