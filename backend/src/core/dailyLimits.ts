import { DAILY_LIMITS, type DailyLimitName, DAY_MS, DomainError } from '@crosscourt/domain';

import { getCollection } from './collections';
import type { TransactionContext } from './context';
import { getDocument } from './documents';

interface DailyUsage {
  count: number;
  /** Read by the TTL policy. */
  expiresAt: Date;
}

/**
 * Throws if `useCount` more uses would exceed the daily limit. Otherwise returns a function that
 * records them, to be called once the transaction has finished reading.
 */
export async function checkDailyLimit(
  { firestore, transaction, now }: TransactionContext,
  userId: string,
  limitName: DailyLimitName,
  useCount = 1,
): Promise<() => void> {
  const dayIndex = Math.floor(now / DAY_MS);
  const usageRef = getCollection<DailyUsage>(firestore, `users/${userId}/dailyUsage`).doc(
    `${limitName}_${dayIndex}`,
  );
  const usage = await getDocument(transaction, usageRef);

  const count = (usage?.count ?? 0) + useCount;
  if (count > DAILY_LIMITS[limitName]) {
    throw new DomainError(`daily_limit_${limitName}`, `user ${userId} reached the daily limit ${limitName}`);
  }
  return () => transaction.set(usageRef, { count, expiresAt: new Date((dayIndex + 1) * DAY_MS) });
}
