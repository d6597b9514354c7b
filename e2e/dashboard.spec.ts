import { HOUR_MS, MINUTE_MS } from '~/common/constants/time';

import { openTab, signIn } from './support/actions';
import { getVisualOrder } from './support/getVisualOrder';
import { CAUTION_YELLOW, OFFLINE_GREY } from './support/stateColors';
import { expect, test } from './support/test';

test('Acceptance check 2: an operator scoped to Room A sees only its sensors, and the summary counts match the cards', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation();
  const roomA = await backend.createRoom(organisation.site, { name: 'Room A' });
  for (const [name, roomId, temperature] of [
    ['Door side', roomA.id, 10.4],
    ['Back shelf', roomA.id, 5],
    ['Top shelf', roomA.id, 5],
    ['Another room', organisation.room.id, 12],
  ] as const) {
    const sensor = await backend.createSensor(organisation, { name, roomId });
    await backend.postReadings(sensor, [{ temperature }]);
  }
  await signIn(
    page,
    await backend.createUser(organisation, { role: 'operator', scopeRoomIds: [roomA.id] })
  );

  await expect(page.getByTestId('sensor-card')).toHaveText([
    /^Door sideDanger/,
    /^Back shelfNormal/,
    /^Top shelfNormal/,
  ]);
  await expect(page.getByRole('checkbox')).toHaveText([
    '1Danger',
    '0Caution',
    '0Not reporting',
    '2Normal',
  ]);
});

test('Acceptance check 3: a reading of 7.5 with tempMax 8 and margin 1 shows a yellow caution badge after a refresh', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation, { tempMax: 8, cautionMargin: 1 });
  await backend.postReadings(sensor, [{ temperature: 5, at: new Date(Date.now() - MINUTE_MS) }]);
  await page.clock.install();
  await signIn(page, await backend.createUser(organisation));
  const card = page.getByTestId('sensor-card');
  await expect(card).toContainText('Normal');

  await backend.postReadings(sensor, [{ temperature: 7.5 }]);
  await page.clock.fastForward(MINUTE_MS);

  await expect(card.getByText('Caution')).toHaveCSS('color', CAUTION_YELLOW);
});

test('Acceptance check 5: a reading 31 min old with offlineAfterMin 30 shows a grey "not reporting" state', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation, { offlineAfterMin: 30 });
  await backend.postReadings(sensor, [
    { temperature: 5, at: new Date(Date.now() - 31 * MINUTE_MS) },
  ]);
  await signIn(page, await backend.createUser(organisation));

  await expect(page.getByTestId('sensor-card').getByText('Not reporting')).toHaveCSS(
    'color',
    OFFLINE_GREY
  );
});

test('a chart shows the reading under a dragged finger', async ({ page, backend }) => {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation);
  const readings = Array.from({ length: 96 }, (_, index) => ({
    at: new Date(Date.now() - (index * HOUR_MS) / 4),
    temperature: index < 48 ? 6.1 : 3.4,
  }));
  await backend.postReadings(sensor, readings);
  await signIn(page, await backend.createUser(organisation));
  await page.getByTestId('sensor-card').click();
  const chart = page.getByRole('img', { name: /^Temperature chart/ });

  await chart.hover({ position: { x: 80, y: 80 } });
  await page.mouse.down();
  await expect(chart).toContainText(/3\.4\s°C · /);
  await chart.hover({ position: { x: 280, y: 80 } });
  await expect(chart).toContainText(/6\.1\s°C · /);
});

test('in Arabic, each minus sign is left of its digits, and the lower limit comes first', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation, { tempMin: -25, tempMax: -15 });
  await backend.postReadings(sensor, [{ temperature: -0.4 }]);
  await signIn(page, await backend.createUser(organisation));
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('tab').first().click();
  await page.getByTestId('sensor-card').click();

  const limits = page.getByLabel(/^الحدود:/).getByText('إلى');
  expect(await getVisualOrder(limits)).toBe('−15°C−25');
  expect(await getVisualOrder(page.getByRole('listitem').getByText('0.4'))).toBe('−0.4°C');
});
