export const DEMO_PASSWORD = 'crosscourt-demo';

export function getDemoEmail(playerId: string): string {
  return `${playerId}@crosscourt.test`;
}
