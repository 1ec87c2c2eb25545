import type { Mailer } from '@cityvane/api/src/types/dependency.types';
import type { PushGateway } from '@cityvane/shared';
import type { StandInState } from '../../controls/control.types';

export type PrintText = (text: string) => void;

export function createFakeMailer(
  state: StandInState,
  printText: PrintText,
): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      state.mails.push({ to, subject, text });
      printText(`\nMail to ${to}: ${subject}\n${text}`);
    },
  };
}

export function createFakePushSender(
  state: StandInState,
  printText: PrintText,
): Pick<PushGateway, 'send'> {
  return {
    async send(token, payload) {
      state.notifications.push(payload);
      printText(
        `\nNotification to ${token}: ${payload.title}\n${payload.body}`,
      );
    },
  };
}
