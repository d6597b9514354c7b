import type { ArabicTranslation } from '../arabicTranslation.js';
import type { enDelivery } from '../en/delivery.js';

const ABOVE_LIMIT = {
  sentence: 'بلغت {{value}}، وهي فوق الحد {{limit}} منذ {{start}}.',
  endedSentence: 'بلغت {{value}}، وكانت فوق الحد {{limit}} من {{start}} إلى {{end}}.',
};

const BELOW_LIMIT = {
  sentence: 'انخفضت إلى {{value}}، وهي تحت الحد {{limit}} منذ {{start}}.',
  endedSentence: 'انخفضت إلى {{value}}، وكانت تحت الحد {{limit}} من {{start}} إلى {{end}}.',
};

const NEAR_LIMIT = {
  sentence: 'بلغت {{value}}، وهي قريبة من الحد {{limit}} منذ {{start}}.',
  endedSentence: 'بلغت {{value}}، وكانت قريبة من الحد {{limit}} من {{start}} إلى {{end}}.',
};

export const arDelivery: ArabicTranslation<typeof enDelivery> = {
  alert: {
    critical_temperature_above: {
      title: 'ارتفاع درجة الحرارة',
      endedTitle: 'ارتفاع سابق في درجة الحرارة',
      ...ABOVE_LIMIT,
    },
    critical_temperature_below: {
      title: 'انخفاض درجة الحرارة',
      endedTitle: 'انخفاض سابق في درجة الحرارة',
      ...BELOW_LIMIT,
    },
    critical_humidity_above: {
      title: 'ارتفاع الرطوبة',
      endedTitle: 'ارتفاع سابق في الرطوبة',
      ...ABOVE_LIMIT,
    },
    critical_humidity_below: {
      title: 'انخفاض الرطوبة',
      endedTitle: 'انخفاض سابق في الرطوبة',
      ...BELOW_LIMIT,
    },
    warning_temperature_above: {
      title: 'درجة الحرارة تقترب من الحد الأعلى',
      endedTitle: 'اقتربت درجة الحرارة من الحد الأعلى',
      ...NEAR_LIMIT,
    },
    warning_temperature_below: {
      title: 'درجة الحرارة تقترب من الحد الأدنى',
      endedTitle: 'اقتربت درجة الحرارة من الحد الأدنى',
      ...NEAR_LIMIT,
    },
    warning_humidity_above: {
      title: 'الرطوبة تقترب من الحد الأعلى',
      endedTitle: 'اقتربت الرطوبة من الحد الأعلى',
      ...NEAR_LIMIT,
    },
    warning_humidity_below: {
      title: 'الرطوبة تقترب من الحد الأدنى',
      endedTitle: 'اقتربت الرطوبة من الحد الأدنى',
      ...NEAR_LIMIT,
    },
    offline: {
      title: 'غير متصل',
      endedTitle: 'كان غير متصل',
      sentence: 'لم تصل أي قراءة منذ {{start}}. تحقق من مصدر طاقة الحساس ومن اتصاله.',
      endedSentence: 'انقطعت القراءات من {{start}} إلى {{end}}.',
    },
    humidityMissing: {
      title: 'انقطاع قراءات الرطوبة',
      endedTitle: 'انقطاع سابق في قراءات الرطوبة',
      sentence: 'لم تصل أي قراءة للرطوبة منذ {{start}}. تحقق من الحساس.',
      endedSentence: 'انقطعت قراءات الرطوبة من {{start}} إلى {{end}}.',
    },
    battery: {
      title: 'البطارية منخفضة',
      endedTitle: 'كانت البطارية منخفضة',
      sentence: 'انخفض شحن البطارية إلى {{value}}. اشحنها أو استبدلها.',
      endedSentence: 'انخفض شحن البطارية إلى {{value}}، وظل منخفضًا من {{start}} إلى {{end}}.',
    },
  },
  reminderTitle: 'تذكير · {{title}}',
  test: {
    title: 'إنذار تجريبي',
    body: 'الإنذارات تصل إلى هذا الهاتف. افتح هذا الإشعار لإيقاف الصوت.',
  },
  escalation: {
    subject: 'إنذار بلا استجابة · {{title}}',
    explanation:
      'مرّت {{minutes}} دقيقة دون أن يُقرّ أحد بهذا الإنذار. كلّف أحدًا بالتحقق الآن، ثم سجّل الإقرار في تطبيق Frostline.',
    sensor: 'الحساس',
    room: 'الغرفة',
    site: 'الموقع',
    note: 'الأوقات حسب المنطقة الزمنية {{timeZone}}. تصل هذه الرسالة إلى المديرين مرة واحدة لكل تنبيه، حتى أثناء كتم الإنذارات.',
  },
};
