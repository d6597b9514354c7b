import { createApiError } from '~/common/api/ApiError';
import { createAlert } from '~dev/api/fixtures/alerts';
import type { Alert } from '~/features/Alert/Alert';
import { alertDetailSlice, alertSlice } from '~/features/Alert/alertSlice';

function receiveCopies(...copies: { data: Alert; updatedAt: number }[]): Alert | undefined {
  const actions = copies.map(copy => alertDetailSlice.received({ id: copy.data.id, ...copy }));
  return actions.reduce(alertSlice.reducer, alertSlice.getInitialState()).copiesById[
    'alert-critical'
  ]?.data;
}

describe('alertSlice', () => {
  it('keeps an acknowledgement when a slow reply still says open', () => {
    const alert = receiveCopies(
      { data: createAlert({ status: 'acknowledged' }), updatedAt: 1 },
      { data: createAlert({ status: 'open' }), updatedAt: 2 }
    );
    expect(alert?.status).toBe('acknowledged');
  });

  it("takes a new copy after the phone's clock was set back", () => {
    const alert = receiveCopies(
      { data: createAlert({ peakValue: 9 }), updatedAt: 2 },
      { data: createAlert({ peakValue: 12 }), updatedAt: 1 }
    );
    expect(alert?.peakValue).toBe(12);
  });

  it('drops the copy of an alert that has left the scope', () => {
    const id = 'alert-critical';
    const actions = [
      alertDetailSlice.received({ id, data: createAlert(), updatedAt: 1 }),
      alertDetailSlice.failed({ id, error: createApiError('not_found', 404, 'No such alert') }),
    ];
    expect(actions.reduce(alertSlice.reducer, alertSlice.getInitialState()).copiesById).toEqual({});
  });
});
