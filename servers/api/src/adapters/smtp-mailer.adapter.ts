import { SECOND_MS } from '@cityvane/shared';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../types/dependency.types';
import { getErrorCode } from '../utils/error.utils';

/** Covers the DNS lookup, the connection, the greeting and STARTTLS. */
const CONNECTION_TIMEOUT_MS = 4 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 6 * SECOND_MS;

/**
 * Keeps only the failure's codes, in the message. An SMTP reply quotes the recipient, and a `code`
 * property such as ETIMEDOUT would be classified as a database connection error.
 */
function sanitizeSmtpError(error: unknown): Error {
  const replyText =
    error instanceof Error && 'responseCode' in error
      ? `, reply ${error.responseCode}`
      : '';
  return new Error(
    `The server at SMTP_URL did not accept the message (${getErrorCode(error) ?? 'no code'}${replyText})`,
  );
}

export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: config.MAIL_FROM });
      } catch (error) {
        throw sanitizeSmtpError(error);
      }
    },
  };
}
