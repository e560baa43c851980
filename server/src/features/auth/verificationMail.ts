import type { MailMessage } from '../../mailer.ts';
import type { LocalizedText } from '../../schemas/text.ts';
import type { VerificationPurpose, VerificationRequest } from './schemas.ts';

const subjects: Record<VerificationPurpose, LocalizedText> = {
  signUp: { ko: '[마루] 회원가입 안내', en: 'Sign up for Maru' },
  passwordReset: {
    ko: '[마루] 비밀번호 재설정 안내',
    en: 'Reset your Maru password',
  },
};

const ineligibleAddressTexts: Record<VerificationPurpose, LocalizedText> = {
  signUp: {
    ko: '이미 마루에 가입된 이메일입니다. 비밀번호를 잊으셨다면 로그인 화면에서 재설정해 주세요.',
    en: 'This address already has a Maru account. If you forgot the password, reset it from the sign-in screen.',
  },
  passwordReset: {
    ko: '이 이메일로 가입된 마루 계정이 없습니다. 다른 이메일을 확인하시거나 새로 가입해 주세요.',
    en: 'This address has no Maru account. Try another address, or create an account.',
  },
};

const footer: LocalizedText = {
  ko: '직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
  en: 'If you did not ask for this, you can ignore this email.',
};

function buildMail(
  { email, purpose, locale }: VerificationRequest,
  body: LocalizedText,
): MailMessage {
  return {
    to: email,
    subject: subjects[purpose][locale],
    text: `${body[locale]}\n\n${footer[locale]}`,
  };
}

export function buildVerificationMail(
  request: VerificationRequest,
  verificationCode: string,
  lifetimeMinutes: number,
) {
  return buildMail(request, {
    ko: `인증번호는 ${verificationCode}입니다. ${lifetimeMinutes}분 안에 앱에 입력해 주세요.`,
    en: `Your code is ${verificationCode}. Enter it in the app within ${lifetimeMinutes} minutes.`,
  });
}

export function buildIneligibleAddressMail(
  request: VerificationRequest,
): MailMessage {
  return buildMail(request, ineligibleAddressTexts[request.purpose]);
}
