import type { ResponseOverride } from './ApiProxy';
import type { AppDriver } from './AppDriver';
import { generateReport, openPastReports, openReportForm } from './navigation';
import type { Scenario } from './Scenario';

async function startGeneration(app: AppDriver, historyResponse: ResponseOverride): Promise<void> {
  await openReportForm(app);
  app.api.override(/\/history$/, historyResponse);
  await app.press('report:form.generate');
}

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'reports-invalid',
    run: app => app.openTab('Reports').then(() => app.press('report:form.generate')),
  },
  {
    name: 'reports-sensor-sheet',
    run: app => openReportForm(app).then(() => app.press('report:form.sensors')),
  },
  {
    name: 'reports-date-sheet',
    run: async app => {
      await app.openTab('Reports');
      await app.page.getByRole('button', { name: `${app.getText('common:from')}: ` }).click();
    },
  },
  {
    name: 'reports-generating',
    run: app => startGeneration(app, 'pending'),
    scrollTo: 'report:form.includeChart',
  },
  {
    name: 'reports-failed',
    run: app => startGeneration(app, { status: 500, code: 'internal_error' }),
    scrollTo: 'report:form.includeChart',
  },
  { name: 'reports-past', run: openPastReports, scrollTo: 'report:past.title' },
  {
    name: 'reports-delete-dialog',
    run: app => openPastReports(app).then(() => app.press('report:past.delete')),
  },
  { name: 'report-preview-full', run: app => openReportForm(app).then(() => generateReport(app)) },
  {
    name: 'report-preview-offline',
    run: async app => {
      await openReportForm(app);
      await app.goOffline();
      await generateReport(app);
    },
  },
];
