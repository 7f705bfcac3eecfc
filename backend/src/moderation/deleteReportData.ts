import { getReports } from './reportStore';
import type { ServerContext } from '../core/context';

/** Deletes the reports that a deleted account sent, and those about it. Safe to repeat. */
export async function deleteReportData(context: ServerContext, userId: string): Promise<void> {
  for (const field of ['reporterId', 'reportedUserId']) {
    const { docs } = await getReports(context).where(field, '==', userId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}
