import type { ReportTarget } from '@crosscourt/domain';

// STARTER
export function ReportSheet(_props: { target: ReportTarget }): null {
  return null;
}
