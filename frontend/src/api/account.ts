import { EXPORT_SECTIONS, type ExportSection } from '@crosscourt/domain';

import { runCommand } from './commands';
import type { FirebaseServices } from './firebaseServices';

const EXPORT_FORMAT_VERSION = 1;

async function fetchExportSection(firebase: FirebaseServices, section: ExportSection): Promise<unknown[]> {
  let page = await runCommand(firebase, 'exportDataPage', { section, cursor: null });
  const documents = [...page.documents];

  while (page.nextCursor !== null) {
    page = await runCommand(firebase, 'exportDataPage', { section, cursor: page.nextCursor });
    documents.push(...page.documents);
  }
  return documents;
}

/** Returns everything that the signed-in player owns, as JSON text. */
export async function fetchDataExport(firebase: FirebaseServices): Promise<string> {
  const sections = await Promise.all(
    EXPORT_SECTIONS.map(async (section) => [section, await fetchExportSection(firebase, section)] as const),
  );

  const header = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    email: firebase.auth.currentUser?.email,
  };
  return JSON.stringify({ ...header, ...Object.fromEntries(sections) }, null, 2);
}
