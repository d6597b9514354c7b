import { arAlarm } from './ar/alarm';
import { arAlert } from './ar/alert';
import { arAuth } from './ar/auth';
import { arCommon } from './ar/common';
import { arDashboard } from './ar/dashboard';
import { arErrors } from './ar/errors';
import { arMute } from './ar/mute';
import { arNavigation } from './ar/navigation';
import { arOfflineQueue } from './ar/offlineQueue';
import { arOverview } from './ar/overview';
import { arReport } from './ar/report';
import { arReportDocument } from './ar/reportDocument';
import { arSensor } from './ar/sensor';
import { arSettings } from './ar/settings';
import { arSubscription } from './ar/subscription';
import { enAlarm } from './en/alarm';
import { enAlert } from './en/alert';
import { enAuth } from './en/auth';
import { enCommon } from './en/common';
import { enDashboard } from './en/dashboard';
import { enErrors } from './en/errors';
import { enMute } from './en/mute';
import { enNavigation } from './en/navigation';
import { enOfflineQueue } from './en/offlineQueue';
import { enOverview } from './en/overview';
import { enReport } from './en/report';
import { enReportDocument } from './en/reportDocument';
import { enSensor } from './en/sensor';
import { enSettings } from './en/settings';
import { enSubscription } from './en/subscription';

export const resources = {
  en: {
    alarm: enAlarm,
    alert: enAlert,
    auth: enAuth,
    common: enCommon,
    dashboard: enDashboard,
    errors: enErrors,
    mute: enMute,
    navigation: enNavigation,
    offlineQueue: enOfflineQueue,
    overview: enOverview,
    sensor: enSensor,
    report: enReport,
    reportDocument: enReportDocument,
    settings: enSettings,
    subscription: enSubscription,
  },
  ar: {
    alarm: arAlarm,
    alert: arAlert,
    auth: arAuth,
    common: arCommon,
    dashboard: arDashboard,
    errors: arErrors,
    mute: arMute,
    navigation: arNavigation,
    offlineQueue: arOfflineQueue,
    overview: arOverview,
    sensor: arSensor,
    report: arReport,
    reportDocument: arReportDocument,
    settings: arSettings,
    subscription: arSubscription,
  },
};
