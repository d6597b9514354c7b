import { Alert } from '../modules/alert/alert.entity.js';
import { AlertAction } from '../modules/alert/alertAction.entity.js';
import { AlertEvent } from '../modules/alert/alertEvent.entity.js';
import { AuditEntry } from '../modules/audit/auditEntry.entity.js';
import { PasswordLink } from '../modules/auth/passwordLink.entity.js';
import { RateLimit } from '../modules/auth/rateLimit.entity.js';
import { Session } from '../modules/auth/session.entity.js';
import { DeliveryAttempt } from '../modules/delivery/deliveryAttempt.entity.js';
import { Escalation } from '../modules/delivery/escalation.entity.js';
import { OpenedAlarm } from '../modules/delivery/openedAlarm.entity.js';
import { Device } from '../modules/device/device.entity.js';
import { Mute } from '../modules/mute/mute.entity.js';
import { OfflineCheck } from '../modules/offlineCheck/offlineCheck.entity.js';
import { Customer } from '../modules/organisation/customer.entity.js';
import { Room } from '../modules/organisation/room.entity.js';
import { Site } from '../modules/organisation/site.entity.js';
import { Reading } from '../modules/reading/reading.entity.js';
import { RejectedReading } from '../modules/reading/rejectedReading.entity.js';
import { Sensor } from '../modules/sensor/sensor.entity.js';
import { SensorLimit } from '../modules/sensor/sensorLimit.entity.js';
import { SensorStatus } from '../modules/sensor/sensorStatus.entity.js';
import { Subscription } from '../modules/subscription/subscription.entity.js';
import { User } from '../modules/user/user.entity.js';

export const entities = [
  Alert,
  AlertAction,
  AlertEvent,
  AuditEntry,
  Customer,
  DeliveryAttempt,
  Device,
  Escalation,
  Mute,
  OfflineCheck,
  OpenedAlarm,
  PasswordLink,
  RateLimit,
  Reading,
  RejectedReading,
  Room,
  Sensor,
  SensorLimit,
  SensorStatus,
  Session,
  Site,
  Subscription,
  User,
];
