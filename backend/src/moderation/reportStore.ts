import type { Report } from '@crosscourt/domain';
import type { CollectionReference } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export function getReports({ firestore }: ServerContext): CollectionReference<Report> {
  return getCollection(firestore, 'reports');
}
