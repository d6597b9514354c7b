import type { ArabicTranslation } from '../ArabicTranslation';
import type { enOfflineQueue } from '../en/offlineQueue';

export const arOfflineQueue: ArabicTranslation<typeof enOfflineQueue> = {
  title: {
    note: 'لم تُحفظ ملاحظتك',
    acknowledge: 'لم يُسجَّل الإقرار بالتنبيه',
    resolve: 'لم يُسجَّل إنهاء التنبيه',
    mute: 'لم يُحفظ الكتم',
    cancelMute: 'لم يُلغَ الكتم',
  },
  refusedCount_zero: 'لا إجراءات غير محفوظة',
  refusedCount_one: 'لم يُحفظ إجراء واحد',
  refusedCount_two: 'لم يُحفظ إجراءان',
  refusedCount_few: 'لم تُحفظ {{count}} إجراءات',
  refusedCount_many: 'لم يُحفظ {{count}} إجراءً',
  refusedCount_other: 'لم يُحفظ {{count}} إجراء',
  review: 'مراجعة',
  discard: 'حذف',
};
