import type { ArabicTranslation } from '../ArabicTranslation';
import type { enNavigation } from '../en/navigation';

export const arNavigation: ArabicTranslation<typeof enNavigation> = {
  tabs: {
    Dashboard: 'المتابعة',
    Alerts: 'التنبيهات',
    Reports: 'التقارير',
    Subscriptions: 'الاشتراكات',
    Settings: 'الإعدادات',
  },
  tabWithBadge: '{{title}}، المفتوحة: {{badge}}',
  crash: {
    title: 'حدث خطأ ما',
    message: 'ملاحظاتك غير المرسلة وتقاريرك محفوظة. أعد تشغيل التطبيق للمتابعة.',
    restart: 'إعادة التشغيل',
  },
};
