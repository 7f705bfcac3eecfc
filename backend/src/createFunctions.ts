import { type CommandName, COMMANDS, parseInput } from '@crosscourt/domain';
import { type HttpsFunction, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { getClientAddress } from './auth/clientAddress';
import { requestSignInCode } from './auth/requestSignInCode';
import { verifySignInCode } from './auth/verifySignInCode';
import { askCoach } from './coach/askCoach';
import { getCaller, translateErrors } from './core/callables';
import type { BackendServices, ServerContext } from './core/context';
import { createServerContext } from './core/createServerContext';
import { executeCommand } from './executeCommand';
import { serveLinkPage } from './links/serveLinkPage';
import { processDeadlines } from './processDeadlines';
import { servePhoto } from './users/photos';

const commandRequestSchema = z.object({
  name: z.enum(Object.keys(COMMANDS) as CommandName[]),
  input: z.unknown(),
});

type FunctionName =
  | 'runCommand'
  | 'requestSignInCode'
  | 'verifySignInCode'
  | 'askCoach'
  | 'photo'
  | 'link'
  | 'processDeadlines';

/** `getServices` is called per request, because deployment parameters have no value at load time. */
export function createFunctions(getServices: () => BackendServices): Record<FunctionName, HttpsFunction> {
  function createContext(): ServerContext {
    return createServerContext(getServices(), Date.now());
  }

  return {
    runCommand: onCall<unknown>((request) =>
      translateErrors('runCommand', () => {
        const { name, input } = parseInput(commandRequestSchema, request.data);
        return executeCommand({ ...createContext(), ...getCaller(request) }, name, input);
      }),
    ),
    requestSignInCode: onCall<unknown>((request) =>
      translateErrors('requestSignInCode', () =>
        requestSignInCode(createContext(), request.data, getClientAddress(request.rawRequest)),
      ),
    ),
    verifySignInCode: onCall<unknown>((request) =>
      translateErrors('verifySignInCode', () => verifySignInCode(createContext(), request.data)),
    ),
    askCoach: onCall<unknown>({ timeoutSeconds: 180 }, (request) =>
      translateErrors('askCoach', () =>
        askCoach({ ...createContext(), ...getCaller(request) }, request.data),
      ),
    ),
    photo: onRequest((request, response) => servePhoto(createContext(), request, response)),
    link: onRequest(serveLinkPage),
    processDeadlines: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () =>
      processDeadlines(createContext()),
    ),
  };
}
