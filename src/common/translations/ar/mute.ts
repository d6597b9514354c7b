import type { ArabicTranslation } from '../ArabicTranslation';
import type { enMute } from '../en/mute';

export const arMute: ArabicTranslation<typeof enMute> = {
  title: 'إعدادات الكتم',
  subtitle: 'تسري على جميع هواتفك',
  hint: 'كتم الإنذارات أو الإشعارات مؤقتًا',
  kinds: {
    alarms: {
      name: 'الإنذارات',
      switch: 'كتم الإنذارات',
      description: 'التنبيهات الحرجة وتنبيهات انقطاع الاتصال',
      consequence: 'يبقى هاتفك صامتًا حتى لو ارتفعت حرارة إحدى الغرف. يستمر تسجيل التنبيهات.',
      mutedUntil: 'الإنذارات مكتومة حتى {{time}}',
    },
    notifications: {
      name: 'الإشعارات',
      switch: 'كتم الإشعارات',
      description: 'التحذيرات، مثل اقتراب قيمة من الحد',
      consequence: 'يستمر تسجيل التحذيرات، ولا تتأثر الإنذارات.',
      mutedUntil: 'الإشعارات مكتومة حتى {{time}}',
    },
  },
  durationLabel: 'المدة',
  durations: { today: 'اليوم', week: 'هذا الأسبوع', month: 'هذا الشهر', custom: 'مخصصة' },
  until: 'حتى {{time}}',
  period: 'من {{from}} إلى {{until}}',
  errors: {
    endNotAfterStart: 'يجب أن تكون النهاية بعد البداية.',
    endInPast: 'يجب أن تكون النهاية في المستقبل.',
    tooLong: 'أقصى مدة للكتم {{maxDays}} يومًا.',
    notSaved: 'تعذّر الحفظ. أفرغ بعض المساحة في هاتفك، ثم حاول مرة أخرى.',
  },
  listTitle: 'فترات الكتم',
  loadFailed: 'تعذّر التحقق من حالة الكتم',
  statuses: {
    active: 'مكتومة',
    scheduled: 'مجدولة',
    pending: 'بانتظار الإرسال',
    cancelPending: 'بانتظار الإلغاء',
  },
  notes: {
    pending: 'لم يُرسل الكتم بعد. إلى أن يُرسل، يرنّ هاتفك عندما يكون التطبيق مغلقًا.',
    cancelPending: 'لم يُرسل الإلغاء بعد. إلى أن يُرسل، يبقى هاتفك صامتًا.',
  },
  cancelMute: 'إلغاء الكتم',
  cancelMuteLabel: 'إلغاء الكتم: {{kind}}، {{period}}',
  emptyTitle: 'لا شيء مكتوم',
  emptyMessage: 'فعّل أحد الخيارين أعلاه لكتم الصوت مؤقتًا.',
  change: 'تغيير',
};
