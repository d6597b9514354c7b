import type { ArabicTranslation } from '../ArabicTranslation';
import type { enAlarm } from '../en/alarm';

export const arAlarm: ArabicTranslation<typeof enAlarm> = {
  channels: { alarms: 'الإنذارات', warnings: 'التحذيرات' },
  ringing: {
    notificationTitle: 'إنذار',
    ended: {
      tooWarm: 'كانت الحرارة مرتفعة',
      tooCold: 'كانت الحرارة منخفضة',
      tooHumid: 'كانت الرطوبة مرتفعة',
      tooDry: 'كانت الرطوبة منخفضة',
      offline: 'كان غير متصل',
      humidityMissing: 'انقطعت قراءات الرطوبة',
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
    openAlert: 'إسكات وفتح التنبيه',
    openAlerts: 'إسكات وفتح التنبيهات ({{alertCount}})',
    testTitle: 'إنذار تجريبي',
    testMessage: 'هذه تجربة فقط. إن لم تسمع شيئًا فارفع مستوى الصوت.',
    stopTest: 'إيقاف',
  },
  problems: {
    denied: {
      title: 'لن تُسمع الإنذارات',
      message: 'إشعارات التطبيق متوقفة.',
    },
    silenced: {
      title: 'لن تُسمع الإنذارات',
      message: 'صوت الإنذار متوقف في إعدادات الهاتف.',
    },
    unregistered: {
      title: 'الإنذارات لا تصل إلى هذا الهاتف',
      message: 'تعذّر إعداده. تحقق من الاتصال.',
    },
    openSettings: 'تفعيل',
  },
  settings: {
    title: 'الإنذارات',
    permission: 'إذن الإشعارات',
    permissionHint: 'يفتح إعدادات الهاتف',
    granted: 'مسموح',
    denied: 'متوقف',
    silenced: 'بلا صوت',
    soundTest: 'تجربة صوت الإنذار',
    soundTestHint: 'يرنّ الآن والتطبيق مفتوح',
    testAlarm: 'إرسال إنذار تجريبي',
    testAlarmHint: 'يصل بعد 10 ثوانٍ كإنذار حقيقي',
    testAlarmScheduled: 'الإنذار في الطريق. اقفل هاتفك الآن.',
    testAlarmUnavailable: 'يتاح بعد إعداد هذا الهاتف للإنذارات',
  },
};
