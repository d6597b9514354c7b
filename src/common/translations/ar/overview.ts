import type { ArabicTranslation } from '../ArabicTranslation';
import type { enOverview } from '../en/overview';

export const arOverview: ArabicTranslation<typeof enOverview> = {
  title: 'نظرة عامة',
  customerCount_zero: 'لا يوجد عملاء',
  customerCount_one: 'عميل واحد',
  customerCount_two: 'عميلان',
  customerCount_few: '{{count}} عملاء',
  customerCount_many: '{{count}} عميلًا',
  customerCount_other: '{{count}} عميل',
  siteCount_zero: 'لا توجد مواقع',
  siteCount_one: 'موقع واحد',
  siteCount_two: 'موقعان',
  siteCount_few: '{{count}} مواقع',
  siteCount_many: '{{count}} موقعًا',
  siteCount_other: '{{count}} موقع',
  roomCount_zero: 'لا توجد غرف',
  roomCount_one: 'غرفة واحدة',
  roomCount_two: 'غرفتان',
  roomCount_few: '{{count}} غرف',
  roomCount_many: '{{count}} غرفة',
  roomCount_other: '{{count}} غرفة',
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
