import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../adapters/smtp-mailer.adapter';
import { TEST_ENVIRONMENT } from './test-app';

/** Starts a local SMTP server, which by default stops when the calling test ends. */
export async function startSmtpServer(
  handlers = {},
  registerCleanup = onTestFinished,
) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      messages.push({ envelope, content: await text(stream) });
      callback();
    },
    ...handlers,
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  registerCleanup(() => new Promise(resolve => smtpServer.close(resolve)));
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  const mailer = createSmtpMailer({
    SMTP_URL: smtpUrl,
    MAIL_FROM: TEST_ENVIRONMENT.MAIL_FROM,
  });
  return { smtpUrl, mailer, messages };
}
