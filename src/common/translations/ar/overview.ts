import type { ArabicTranslation } from '../ArabicTranslation';
import type { enOverview } from '../en/overview';

export const arOverview: ArabicTranslation<typeof enOverview> = {
  title: 'نظرة عامة',
  stateCount: '{{state}}: {{sensorCount}}',
  customers: {
    search: 'ابحث عن عميل',
    emptyTitle: 'لا يوجد عملاء بعد',
    emptyMessage: 'يظهر العملاء هنا بعد أن يضيفهم مسؤول النظام.',
  },
  sites: {
    search: 'ابحث عن موقع',
    emptyTitle: 'لا توجد مواقع بعد',
    emptyMessage: 'تظهر المواقع هنا بعد أن يضيفها مسؤول النظام.',
  },
  rooms: {
    search: 'ابحث عن غرفة',
    emptyTitle: 'لا توجد غرف بعد',
    emptyMessage: 'تظهر الغرف هنا بعد أن يضيفها مسؤول النظام.',
  },
};
