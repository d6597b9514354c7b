import { MAX_TABLE_ROW_COUNT } from '~/features/Report/reportLimits';

import type { ResponseOverride } from './ApiProxy';
import type { AppDriver } from './AppDriver';
import { generateReport, openPastReports, openReportForm, pickDate } from './navigation';
import type { Scenario } from './Scenario';

async function startGeneration(app: AppDriver, historyResponse: ResponseOverride): Promise<void> {
  await openReportForm(app);
  app.api.override(/\/history$/, historyResponse);
  await app.press('report:form.generate');
}

async function selectSensorsOfTwoRooms(app: AppDriver): Promise<void> {
  await openReportForm(app);
  await app.press('report:form.sensors');
  const name = app.getText('common:actions.selectAll');
  await app.page.getByRole('button', { name }).first().click();
  await app.page.getByRole('button', { name }).last().click();
  await app.press('common:doneWithSelection');
}

/** The preview keeps its files in the browser's Cache Storage. */
async function deleteReportFiles(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => caches.delete('documents'));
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
    name: 'reports-last-month',
    run: async app => {
      await selectSensorsOfTwoRooms(app);
      await app.press('report:presets.lastMonth', 'radio');
    },
  },
  {
    name: 'reports-period-too-long',
    run: async app => {
      await openReportForm(app);
      await pickDate(app, 'common:from', new Date(2020, 8, 28));
      await app.press('common:actions.done');
      await app.press('report:form.generate');
    },
  },
  {
    name: 'reports-too-many-readings',
    run: async app => {
      await openReportForm(app);
      app.api.override(/\/readings$/, {
        revive: (key, value) => (key === 'totalCount' ? 2 * MAX_TABLE_ROW_COUNT : value),
      });
      await app.press('report:form.generate');
      await app.page.getByRole('alertdialog').waitFor();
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
  {
    name: 'reports-delete-failed',
    run: async app => {
      await openPastReports(app);
      await app.fillStorage();
      await app.press('report:past.delete');
      await app.press('common:actions.delete');
    },
    scrollTo: 'report:past.title',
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
  {
    name: 'report-preview-several-sensors',
    run: app => selectSensorsOfTwoRooms(app).then(() => generateReport(app)),
  },
  {
    name: 'report-preview-share-failed',
    run: async app => {
      await openReportForm(app);
      await generateReport(app);
      await deleteReportFiles(app);
      await app.press('report:preview.shareCsv');
    },
  },
  {
    name: 'report-preview-unreadable',
    run: async app => {
      await openPastReports(app);
      await deleteReportFiles(app);
      await app.page.getByRole('button', { name: ' · ' }).last().click();
      await app.findControl('common:actions.goBack').waitFor();
    },
  },
];
