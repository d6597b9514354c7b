import type { ArabicTranslation } from '../ArabicTranslation';
import type { enReport } from '../en/report';

export const arReport: ArabicTranslation<typeof enReport> = {
  title: 'التقارير',
  form: {
    sensors: 'الحساسات',
    chooseSensors: 'اختر الحساسات',
    moreSensors: '{{countText}}: {{names}}…',
    period: 'الفترة',
    includeChart: 'تضمين الرسم البياني',
    includeAlerts: 'تضمين التنبيهات',
    generate: 'إنشاء التقرير',
    checkSensors: 'راجع الحساسات أعلاه.',
    checkPeriod: 'راجع الفترة أعلاه.',
    hourlyHint: 'إذا زادت الفترة على 7 أيام، فسيعرض الجدول متوسط كل ساعة وأدنى قراءة فيها وأعلاها.',
    offlineTitle: 'لا يوجد اتصال',
    offlineMessage: 'سيقتصر التقرير على القراءات المحفوظة على هذا الهاتف: 24 ساعة لكل حساس عرضته.',
  },
  presets: { day: '24 ساعة', week: 'آخر 7 أيام', lastMonth: 'الشهر الماضي', custom: 'مخصصة' },
  validation: {
    sensorsRequired: 'اختر حساسًا واحدًا على الأقل.',
    tooManySensors: 'يشمل التقرير {{maxSensorCount}} حساسًا على الأكثر.',
    startInFuture: 'لا يمكن أن تكون البداية في المستقبل.',
    endBeforeStart: 'يجب ألا تسبق النهاية البداية.',
    periodTooLong: 'يغطي التقرير {{maxPeriodDays}} يومًا على الأكثر.',
  },
  progress: {
    title: 'جارٍ إنشاء التقرير',
    loading: 'جارٍ تحميل القراءات',
    loadingSeveral: 'جارٍ تحميل القراءات: الحساس {{sensorNumber}} من {{sensorCount}}',
    layout: 'جارٍ تنسيق الصفحات',
    printing: 'جارٍ إنشاء ملف PDF',
  },
  tooLarge: {
    title: 'القراءات كثيرة جدًا',
    message:
      'قد يبلغ عدد صفوف الجدول {{rowCount}}، والحد الأقصى {{maxRowCount}}. اكتفِ بصف لكل يوم، أو اختر حساسات أقل أو فترة أقصر.',
    confirm: 'صف لكل يوم',
  },
  failure: {
    title: 'تعذّر إنشاء التقرير',
    device: 'تعذّر إنشاء ملف PDF أو حفظه. تأكد من وجود مساحة تخزين كافية على الهاتف.',
    useCache: 'استخدام البيانات المحفوظة',
  },
  past: {
    title: 'التقارير السابقة',
    emptyTitle: 'لا توجد تقارير بعد',
    emptyMessage: 'تبقى التقارير التي تنشئها على هذا الهاتف إلى أن تحذفها.',
    unreadable: 'تعذّرت قراءة تقاريرك السابقة.',
    madeOffline: 'أُنشئ دون اتصال',
    kilobytes: '{{size}}\u00A0كيلوبايت',
    megabytes: '{{size}}\u00A0ميغابايت',
    delete: 'حذف التقرير: {{title}}',
    deleteTitle: 'هل تريد حذف هذا التقرير؟',
    deleteMessage:
      'سيُحذف «{{title}}» من هذا الهاتف. تبقى القراءات على الخادم، ويمكنك إنشاؤه من جديد.',
    deleteFailed: 'تعذّر حذف التقرير. حاول مرة أخرى.',
  },
  preview: {
    title: 'التقرير',
    share: 'مشاركة',
    print: 'طباعة',
    csv: 'CSV',
    shareCsv: 'مشاركة بصيغة CSV',
    offlineMessage: 'قد تنقصه قراءات وتنبيهات. أنشئه من جديد عند توفر الاتصال.',
    unreadableTitle: 'تعذّر فتح هذا التقرير',
    unreadableMessage: 'ملفه مفقود أو تالف. ارجع وأنشئه من جديد.',
    shareFailed: 'تعذّرت مشاركة التقرير. حاول مرة أخرى.',
    printFailed: 'تعذّرت طباعة التقرير. حاول مرة أخرى.',
  },
};
