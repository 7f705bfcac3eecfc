import * as logger from 'firebase-functions/logger';

/**
 * Logs the type, code and stack frames of `error`. Its message is omitted, because SMTP servers and
 * coach servers quote addresses and prompts in theirs. `fields` must hold ids only.
 */
export function logError(event: string, error: unknown, fields: Record<string, string> = {}): void {
  const { name, stack = '', code } = Object(error) as Partial<NodeJS.ErrnoException>;
  const stackFrames = stack.split('\n').filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line));

  logger.write({
    severity: 'ERROR',
    message: event,
    errorName: name,
    errorCode: code,
    stackFrames,
    ...fields,
  });
}
