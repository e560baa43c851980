import type { Mailer, MailMessage } from '../../src/mailer.ts';

export class FakeMailer implements Mailer {
  messages: MailMessage[] = [];
  isFailing = false;

  sendMail(message: MailMessage): Promise<void> {
    if (this.isFailing) {
      return Promise.reject(new Error('FakeMailer.isFailing is true'));
    }
    this.messages.push(message);
    return Promise.resolve();
  }

  getVerificationCode(email: string): string {
    const verificationCode = this.messages
      .findLast(message => message.to === email)
      ?.text.match(/\d{6}/)?.[0];
    if (!verificationCode) {
      throw new Error(`The latest mail to ${email} has no verification code`);
    }
    return verificationCode;
  }

  reset(): void {
    this.messages = [];
    this.isFailing = false;
  }
}
