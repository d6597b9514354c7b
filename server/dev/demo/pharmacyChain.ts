import type { DemoCustomer } from './demoTypes.js';
import { PROFILES } from './profiles.js';

export const PHARMACY_CHAIN: DemoCustomer = {
  name: 'صيدليات الواحة',
  locale: 'ar',
  users: [{ email: 'arabic.manager@example.com', displayName: 'مدير الجودة', role: 'manager' }],
  sites: [
    {
      name: 'المستودع المركزي',
      branchCode: 'WH-01',
      subscription: { plan: 'الباقة المتقدمة', endsInDays: 150 },
      rooms: [
        {
          name: 'غرفة تبريد اللقاحات',
          type: 'cold_room',
          profile: PROFILES.fridge,
          sensors: [
            {
              name: 'جهة الباب',
              incidents: [
                {
                  startedHoursAgo: 60,
                  durationMin: 70,
                  temperature: 10.8,
                  note: 'تُرك الباب مفتوحًا أثناء الاستلام. أُغلق الباب وفُحص المخزون.',
                },
                {
                  startedHoursAgo: 1.5,
                  temperature: 9.6,
                  note: 'تعطّل الضاغط. اتصلنا بفني الصيانة ونقلنا اللقاحات إلى الثلاجة الاحتياطية.',
                },
              ],
            },
            { name: 'الرف الخلفي', incidents: [{ startedHoursAgo: 1.5, temperature: 7.5 }] },
          ],
        },
        {
          name: 'مجمّد البلازما',
          type: 'freezer',
          profile: PROFILES.freezer,
          sensors: [
            {
              name: 'الرف العلوي',
              incidents: [
                { startedHoursAgo: 5, isSilent: true, note: 'انقطع كابل الحساس، وطلبنا بديلًا.' },
              ],
            },
            {
              name: 'الرف السفلي',
              incidents: [
                {
                  startedHoursAgo: 130,
                  durationMin: 100,
                  temperature: -27.5,
                  note: 'ضُبط منظّم الحرارة على درجة أدنى من اللازم، وأُعيد ضبطه.',
                },
              ],
            },
          ],
        },
        {
          name: 'مخزن الأدوية',
          type: 'store',
          profile: PROFILES.ambient,
          sensors: [{ name: 'الممر الأول' }, { name: 'الممر الثاني' }],
        },
        {
          name: 'غرفة الخوادم',
          type: 'server_room',
          profile: PROFILES.serverRoom,
          sensors: [{ name: 'خزانة الشبكة' }],
        },
      ],
    },
    {
      name: 'فرع مدينة نصر',
      branchCode: 'BR-02',
      subscription: { plan: 'الباقة الأساسية', endsInDays: 9 },
      rooms: [
        {
          name: 'ثلاجات الصيدلية',
          type: 'pharmacy',
          profile: PROFILES.fridge,
          sensors: [
            { name: 'ثلاجة الإنسولين' },
            { name: 'ثلاجة اللقاحات' },
            { name: 'الثلاجة الاحتياطية' },
          ],
        },
        {
          name: 'صالة البيع',
          type: 'pharmacy',
          profile: PROFILES.ambient,
          sensors: [{ name: 'رف الواجهة' }, { name: 'منضدة الصرف' }],
        },
      ],
    },
  ],
};
