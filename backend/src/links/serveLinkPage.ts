import type { HttpsFunction, Request } from 'firebase-functions/https';

// STARTER
export function serveLinkPage(_request: Request, response: Parameters<HttpsFunction>[1]): void {
  response.sendStatus(404);
}
