import type { ApiSchema } from '~/common/api/ApiClient';
import { formatError } from '~/common/format/errors';
import { enErrors } from '~/common/translations/en/errors';

// The assignment fails to compile when the server gains a problem code that has no text.
const PROBLEM_TEXTS: Record<ApiSchema<'Problem'>['code'], string> = enErrors;

describe('formatError', () => {
  it('translates a problem code', () => {
    expect(formatError('en', { code: 'rate_limited' })).toBe(PROBLEM_TEXTS.rate_limited);
  });

  it('never shows an unknown code', () => {
    expect(formatError('en', { code: 'added_later' })).toBe(enErrors.unexpected_error);
  });
});
