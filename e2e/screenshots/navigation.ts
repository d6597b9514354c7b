import { format } from 'date-fns/format';

import type { AppDriver, TranslationKey } from './AppDriver';

export async function openSensor(app: AppDriver): Promise<void> {
  await app.page.getByTestId('sensor-card').first().click();
}

/** Needs a login whose critical alert is still open, such as the operator's. */
export async function openCriticalAlert(app: AppDriver): Promise<void> {
  await app.openTab('Alerts');
  await app.pressCard('alert:severity.critical');
}

export async function openNoteSheet(app: AppDriver): Promise<void> {
  await openCriticalAlert(app);
  await app.press('alert:note.add');
}

export async function saveNote(app: AppDriver): Promise<void> {
  await app.press('alert:note.phrases.doorClosed');
  await app.press('alert:note.phrases.stockMoved');
  await app.press('alert:note.save');
}

export async function openMuteSettings(app: AppDriver): Promise<void> {
  await app.page.getByRole('button', { name: app.getText('mute:title') }).click();
}

export async function openSubscription(app: AppDriver): Promise<void> {
  await app.openTab('Subscriptions');
  await app.pressCard('subscription:status.expiring_soon');
}

export async function openOverview(app: AppDriver): Promise<void> {
  await app.press('dashboard:overview');
}

/** Opens the level below the first customer, site or room that has a sensor in danger. */
export async function drillDown(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  const name = `${app.getText('common:state.danger')}: 1`;
  await app.page.getByRole('button', { name }).first().click();
}

export async function generateReport(app: AppDriver): Promise<void> {
  await app.press('report:form.generate');
  await app.page.frameLocator('iframe').locator('.page').first().waitFor();
}

export async function openReportForm(app: AppDriver): Promise<void> {
  await openSensor(app);
  await app.press('sensor:createReport');
}

export async function openPastReports(app: AppDriver): Promise<void> {
  await openReportForm(app);
  await generateReport(app);
  await app.press('common:actions.back');
}

/** Opens the picker of the date field whose label is `key`, and enters `date`. */
export async function pickDate(app: AppDriver, key: TranslationKey, date: Date): Promise<void> {
  await app.page.getByRole('button', { name: `${app.getText(key)}: ` }).click();
  await app.fill(key, format(date, "yyyy-MM-dd'T'HH:mm"));
}
