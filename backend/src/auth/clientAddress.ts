import type { Request } from 'firebase-functions/https';

/** Google's front end appends the peer's address to X-Forwarded-For; earlier entries come from the client. */
export function getClientAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}
