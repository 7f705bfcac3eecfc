import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { createChatCompletionsClient } from './coach/chatCompletionsClient';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/mailer';

/** Bounds the bill. Each instance serves up to 80 requests at a time. */
const MAX_INSTANCES_PER_FUNCTION = 10;

const region = defineString('DEPLOY_REGION', {
  description: 'Region of the functions, such as europe-west1',
});
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of every e-mail' });
const supportEmail = defineString('SUPPORT_EMAIL', { description: 'Address that receives reports' });
const coachBaseUrl = defineString('COACH_BASE_URL', { description: 'Base URL of a Chat Completions server' });
const coachModel = defineString('COACH_MODEL', { description: 'Model name on that server' });
const smtpUrl = defineSecret('SMTP_URL');
const coachApiKey = defineSecret('COACH_API_KEY');

initializeApp();
setGlobalOptions({
  region,
  memory: '512MiB',
  maxInstances: MAX_INSTANCES_PER_FUNCTION,
  secrets: [smtpUrl, coachApiKey],
});

export const { runCommand, requestSignInCode, verifySignInCode, askCoach, photo, link, processDeadlines } =
  createFunctions(() => ({
    mailer: createSmtpMailer(smtpUrl.value(), mailFrom.value()),
    coachClient: createChatCompletionsClient({
      baseUrl: coachBaseUrl.value(),
      model: coachModel.value(),
      apiKey: coachApiKey.value(),
    }),
    functionsBaseUrl: `https://${region.value()}-${projectID.value()}.cloudfunctions.net`,
    supportEmail: supportEmail.value(),
  }));
