import { describe, it } from 'vitest';
import { assertMailOutageRecovery, assertPushOutageRecovery } from '../support/providerOutage.js';

describe('a provider that fails for a while', () => {
  it.each(['fcm', 'apns'] as const)('%s gets its pushes later, and blocks no others', provider =>
    assertPushOutageRecovery(provider, 'fail')
  );

  it('SMTP gets its e-mails later, and blocks no push', () => assertMailOutageRecovery('fail'));
});
