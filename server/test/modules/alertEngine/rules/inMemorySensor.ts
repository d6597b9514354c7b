import { MINUTE_MS } from '../../../../src/clock.js';
import type { AlertSeverity } from '../../../../src/modules/alert/alert.schemas.js';
import {
  evaluateLimitChange,
  evaluateOfflineDeadline,
  evaluateReadings,
  getLimitChangeTime,
  isLateReading,
} from '../../../../src/modules/alertEngine/rules/evaluate.js';
import { EMPTY_STATUS } from '../../../../src/modules/alertEngine/rules/samples.js';
import type {
  ReadingHistory,
  ReadingValues,
  SensorSettings,
  SensorSnapshot,
} from '../../../../src/modules/alertEngine/rules/types.js';
import type { LimitColumns } from '../../../../src/modules/sensor/limitColumns.js';
import { formatTime, parseTime } from '../../../support/timeOfDay.js';

const DEFAULT_SETTINGS: SensorSettings = {
  tempMin: 2,
  tempMax: 8,
  humMin: null,
  humMax: null,
  cautionMargin: 1,
  offlineAfterMin: 30,
  alarmDelayMin: 0,
};

type TestReading = { at: Date; temperature: number; humidity?: number | null; battery?: number };

/** Drives the pure rules as the database layer does. The time follows the newest reading. */
export class InMemorySensor {
  snapshot: SensorSnapshot;
  readings: ReadingValues[] = [];
  readonly limitPeriods: ReadingHistory['limitPeriods'];
  private now = parseTime('00:00');

  constructor(
    settings: Partial<SensorSettings> = {},
    private readonly contextReadingCount = 700
  ) {
    const allSettings = { ...DEFAULT_SETTINGS, ...settings };
    this.snapshot = { settings: allSettings, status: EMPTY_STATUS, alerts: [] };
    this.limitPeriods = [{ ...allSettings, validFrom: this.now }];
  }

  setTime(time: string) {
    this.now = parseTime(time);
  }

  advanceMinutes(minutes: number) {
    this.now += minutes * MINUTE_MS;
  }

  /** Each argument is a reading or a series; together they are one request. */
  upload(...parts: (TestReading | TestReading[])[]) {
    const readings = parts
      .flat()
      .map(({ at, ...values }) => ({
        ...{ humidity: null, battery: 90, signal: 3, ...values },
        at: at.getTime(),
      }))
      .sort((a, b) => a.at - b.at);
    this.now = Math.max(this.now, ...readings.map(({ at }) => at));
    const lateReadings = readings.filter(reading => isLateReading(reading, this.snapshot.status));
    const history = lateReadings.length > 0 ? this.getHistory(lateReadings) : null;
    this.store(evaluateReadings(this.snapshot, readings, history, this.now));
    this.readings = [...this.readings, ...readings].sort((a, b) => a.at - b.at);
  }

  changeLimits(limits: Partial<LimitColumns>) {
    const settings = { ...this.snapshot.settings, ...limits };
    const validFrom = getLimitChangeTime(this.snapshot.status, this.now);
    this.limitPeriods.push({ ...settings, validFrom });
    this.store(evaluateLimitChange({ ...this.snapshot, settings }, this.now));
  }

  checkOffline() {
    this.store(evaluateOfflineDeadline(this.snapshot, null, this.now));
  }

  /** Oldest first, with times as `HH:mm`. */
  getAlerts(severity?: AlertSeverity) {
    return this.snapshot.alerts
      .filter(alert => !severity || alert.severity === severity)
      .sort((a, b) => a.startedAt - b.startedAt)
      .map(alert => ({
        ...alert,
        lastReadingAt: formatTime(alert.lastReadingAt),
        startedAt: formatTime(alert.startedAt),
        endedAt: formatTime(alert.endedAt),
        resolvedAt: formatTime(alert.resolvedAt),
        notifiedAt: formatTime(alert.notifiedAt),
      }));
  }

  private getHistory(lateReadings: ReadingValues[]): ReadingHistory {
    const readings = this.readings.filter((_reading, index) =>
      lateReadings.some(late => {
        const offset = index - this.readings.findLastIndex(({ at }) => at < late.at);
        return offset > -this.contextReadingCount && offset <= this.contextReadingCount;
      })
    );
    return {
      readings,
      includesNewestReading: readings.at(-1) === this.readings.at(-1),
      limitPeriods: this.limitPeriods,
    };
  }

  private store(snapshot: SensorSnapshot) {
    const alerts = snapshot.alerts.map(alert => ({
      ...alert,
      id: alert.id ?? crypto.randomUUID(),
    }));
    this.snapshot = { ...snapshot, alerts };
  }
}
