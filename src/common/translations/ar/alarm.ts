import type { ArabicTranslation } from '../ArabicTranslation';
import type { enAlarm } from '../en/alarm';

export const arAlarm: ArabicTranslation<typeof enAlarm> = {
  channels: { alarms: 'الإنذارات', warnings: 'التحذيرات' },
  ringing: {
    notificationTitle: 'إنذار',
    ended: {
      tooWarm: 'ارتفاع سابق في درجة الحرارة',
      tooCold: 'انخفاض سابق في درجة الحرارة',
      tooHumid: 'ارتفاع سابق في الرطوبة',
      tooDry: 'انخفاض سابق في الرطوبة',
      offline: 'كان غير متصل',
      humidityMissing: 'انقطاع سابق في قراءات الرطوبة',
    },
    above: 'فوق الحد الأعلى {{limit}}',
    below: 'تحت الحد الأدنى {{limit}}',
    raisedAt: 'انطلق الإنذار في {{time}}',
    peakSince: { above: 'أعلى قراءة منذ {{time}}', below: 'أدنى قراءة منذ {{time}}' },
    period: 'من {{from}} إلى {{to}}',
    otherAlarms_zero: 'لا إنذارات أخرى',
    otherAlarms_one: 'إنذار آخر',
    otherAlarms_two: 'إنذاران آخران',
    otherAlarms_few: '{{count}} إنذارات أخرى',
    otherAlarms_many: '{{count}} إنذارًا آخر',
    otherAlarms_other: '{{count}} إنذار آخر',
    openAlert: 'إيقاف الصوت وفتح التنبيه',
    openAlerts: 'إيقاف الصوت وفتح التنبيهات ({{alertCount}})',
    testTitle: 'إنذار تجريبي',
    testMessage: 'هذه تجربة فقط. إن لم تسمع شيئًا فارفع مستوى الصوت.',
    stopTest: 'إيقاف',
  },
  problems: {
    denied: {
      title: 'لن تُسمع الإنذارات',
      message: 'إشعارات التطبيق معطّلة.',
    },
    silenced: {
      title: 'لن تُسمع الإنذارات',
      message: 'صوت الإنذار معطّل في إعدادات الهاتف.',
    },
    unregistered: {
      title: 'الإنذارات لا تصل إلى هذا الهاتف',
      message: 'تعذّر إعداد الهاتف لتلقّيها. تحقق من الاتصال.',
    },
    openSettings: 'تفعيل',
  },
  settings: {
    title: 'الإنذارات',
    permission: 'إذن الإشعارات',
    permissionHint: 'يفتح إعدادات الهاتف',
    granted: 'مسموح',
    denied: 'معطّل',
    silenced: 'بلا صوت',
    soundTest: 'تجربة صوت الإنذار',
    soundTestHint: 'يرنّ الآن والتطبيق مفتوح',
    testAlarm: 'إرسال إنذار تجريبي',
    testAlarmHint: 'يصل بعد 10 ثوانٍ كإنذار حقيقي',
    testAlarmScheduled: 'الإنذار في الطريق. أقفِل هاتفك الآن.',
    testAlarmUnavailable: 'يتاح بعد إعداد هذا الهاتف للإنذارات',
  },
};
