import { randomUUID } from 'node:crypto';

import { createServerContext } from '../../backend/src/core/createServerContext';
import { executeCommand } from '../../backend/src/executeCommand';
import { devBackendServices } from '../../dev/functions/services';

export const TEST_PASSWORD = 'test-password';

export function createId() {
  return randomUUID();
}

export function createEmail() {
  return `${createId()}@example.test`;
}

/** `overrides` replaces fields of the context, such as `now` or `mailer`. */
export function createTestContext(overrides = {}) {
  return { ...createServerContext(devBackendServices, Date.now()), ...overrides };
}

export async function readDocument(path) {
  const snapshot = await createTestContext().firestore.doc(path).get();
  return snapshot.data() ?? null;
}

/** Returns the documents at `path` whose fields equal those of `filters`. */
export async function readCollection(path, filters = {}) {
  const collection = createTestContext().firestore.collection(path);
  const query = Object.entries(filters).reduce(
    (current, [field, value]) => current.where(field, '==', value),
    collection,
  );
  return (await query.get()).docs.map((document) => document.data());
}

/** Creates an account with a profile. `player.runCommand(name, input, { now })` runs a real handler as that player. */
export async function createPlayer(name = 'Test Player', levels = { tennis: 3.5 }) {
  const email = createEmail();
  const { uid: id } = await createTestContext().auth.createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });

  function runCommand(commandName, input, overrides = {}) {
    const context = createTestContext({
      userId: id,
      authTimeSeconds: Math.floor(Date.now() / 1000),
      ...overrides,
    });
    return executeCommand(context, commandName, input);
  }

  const sportLevels = Object.entries(levels).map(([sport, level]) => ({ sport, level }));
  await runCommand('saveProfile', { name, sportLevels });
  return { id, name, email, runCommand };
}

export function createPlayers(count) {
  return Promise.all(Array.from({ length: count }, (_, index) => createPlayer(`Player${index + 1} Test`)));
}

export async function connectPlayers(player, ...contacts) {
  for (const contact of contacts) {
    await player.runCommand('addContact', { userId: contact.id });
    await contact.runCommand('addContact', { userId: player.id });
  }
}

/** Creates a listed group and returns its id. */
export async function createGroup(admin, members = [], name = 'Test Club') {
  const groupId = createId();
  await admin.runCommand('createGroup', { groupId, name, sport: null, isListed: true });
  for (const member of members) await member.runCommand('joinGroup', { groupId });
  return groupId;
}

export async function readRating(player, sport = 'tennis') {
  return (await readDocument(`users/${player.id}`)).ratings[sport]?.rating;
}

export async function readNotificationKinds(player) {
  return (await readCollection(`users/${player.id}/notifications`)).map((notification) => notification.kind);
}
