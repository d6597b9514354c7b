import type { ServerProcess } from '../../../dev/mockedServer/serverProcess.js';

export interface TestReading {
  at: Date;
  temperature: number;
}

export interface UploadReply {
  /** Null when the connection failed. */
  status: number | null;
  retryAfter: string | null;
}

export const NORMAL_TEMPERATURE = 5;
export const WARM_TEMPERATURE = 9;

/** A sensor with limits of 2 to 8 °C, which remembers the readings that got a 200. */
export class TestSensor {
  readonly confirmedReadings = new Map<number, TestReading>();
  readonly replies: UploadReply[] = [];

  constructor(
    readonly id: string,
    private readonly deviceKey: string
  ) {}

  async upload(server: ServerProcess, readings: TestReading[]): Promise<UploadReply> {
    const response = await fetch(`${server.url}/ingest/readings`, {
      method: 'POST',
      headers: { authorization: `Bearer ${this.deviceKey}`, 'content-type': 'application/json' },
      body: JSON.stringify({ readings }),
    }).catch(() => null);
    await response?.body?.cancel();
    const reply = {
      status: response?.status ?? null,
      retryAfter: response?.headers.get('retry-after') ?? null,
    };
    this.replies.push(reply);
    if (reply.status === 200) {
      for (const reading of readings) this.confirmedReadings.set(reading.at.getTime(), reading);
    }
    return reply;
  }

  listConfirmedReadings(): TestReading[] {
    return [...this.confirmedReadings.values()].sort((a, b) => Number(a.at) - Number(b.at));
  }
}
