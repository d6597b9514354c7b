import { arAlarm } from './ar/alarm';
import { arAuth } from './ar/auth';
import { arCommon } from './ar/common';
import { arDashboard } from './ar/dashboard';
import { arErrors } from './ar/errors';
import { arMute } from './ar/mute';
import { arNavigation } from './ar/navigation';
import { arSensor } from './ar/sensor';
import { arSettings } from './ar/settings';
import { enAlarm } from './en/alarm';
import { enAuth } from './en/auth';
import { enCommon } from './en/common';
import { enDashboard } from './en/dashboard';
import { enErrors } from './en/errors';
import { enMute } from './en/mute';
import { enNavigation } from './en/navigation';
import { enSensor } from './en/sensor';
import { enSettings } from './en/settings';

export const resources = {
  en: {
    alarm: enAlarm,
    auth: enAuth,
    common: enCommon,
    errors: enErrors,
    sensor: enSensor,
    dashboard: enDashboard,
    mute: enMute,
    navigation: enNavigation,
    settings: enSettings,
  },
  ar: {
    alarm: arAlarm,
    auth: arAuth,
    common: arCommon,
    errors: arErrors,
    sensor: arSensor,
    dashboard: arDashboard,
    mute: arMute,
    navigation: arNavigation,
    settings: arSettings,
  },
};
