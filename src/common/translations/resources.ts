import { arAlarm } from './ar/alarm';
import { arAuth } from './ar/auth';
import { arCommon } from './ar/common';
import { arErrors } from './ar/errors';
import { arMute } from './ar/mute';
import { arNavigation } from './ar/navigation';
import { arSettings } from './ar/settings';
import { enAlarm } from './en/alarm';
import { enAuth } from './en/auth';
import { enCommon } from './en/common';
import { enErrors } from './en/errors';
import { enMute } from './en/mute';
import { enNavigation } from './en/navigation';
import { enSettings } from './en/settings';

export const resources = {
  en: {
    alarm: enAlarm,
    auth: enAuth,
    common: enCommon,
    errors: enErrors,
    mute: enMute,
    navigation: enNavigation,
    settings: enSettings,
  },
  ar: {
    alarm: arAlarm,
    auth: arAuth,
    common: arCommon,
    errors: arErrors,
    mute: arMute,
    navigation: arNavigation,
    settings: arSettings,
  },
};
