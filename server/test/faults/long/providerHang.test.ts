import { describe, it } from 'vitest';
import { assertMailOutageRecovery, assertPushOutageRecovery } from '../support/providerOutage.js';

describe('a provider that hangs for a while', () => {
  it.each(['fcm', 'apns'] as const)('%s gets its pushes later, and blocks no others', provider =>
    assertPushOutageRecovery(provider, 'hang')
  );

  it('SMTP gets its e-mails later, and blocks no push', () => assertMailOutageRecovery('hang'));
});
