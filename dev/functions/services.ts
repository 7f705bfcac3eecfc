import type { BackendServices } from '../../backend/src/core/context';
import { createSmtpMailer } from '../../backend/src/mail/mailer';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS } from '../environment';
import { createDevCoachClient } from './createDevCoachClient';

export const devBackendServices: BackendServices = {
  mailer: createSmtpMailer(`smtp://${LOOPBACK_HOST}:${PORTS.smtp}`, 'hello@crosscourt.test'),
  coachClient: createDevCoachClient(),
  functionsBaseUrl: getFunctionsBaseUrl(process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST),
  supportEmail: 'support@crosscourt.test',
};
