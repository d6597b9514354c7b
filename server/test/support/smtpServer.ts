import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** Runs an SMTP server on loopback that keeps each message. `options` can make it fail or hang. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, callback) {
      simpleParser(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
