import type { ActivityInput, DomainError, Instant, Note } from '@crosscourt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

export type UploadOperation =
  | { type: 'saveActivity'; input: ActivityInput }
  | { type: 'deleteActivity'; activityId: string }
  | { type: 'saveNote'; note: Note }
  | { type: 'deleteNote'; noteId: string };

/** The latest unsent change to one activity or note. */
export interface UploadItem {
  formatVersion: 1;
  /** The id of the activity or note. */
  id: string;
  operation: UploadOperation;
  queuedAt: Instant;
  /** Why the server refused the operation. A rejected item waits for the player. */
  rejection: Pick<DomainError, 'code' | 'details'> | null;
}

export function getOperationTargetId(operation: UploadOperation): string {
  switch (operation.type) {
    case 'saveActivity':
      return operation.input.activityId;
    case 'deleteActivity':
      return operation.activityId;
    case 'saveNote':
      return operation.note.id;
    case 'deleteNote':
      return operation.noteId;
  }
}

function getKeyPrefix(userId: string): string {
  return `uploads/${userId}/`;
}

export async function loadUploadItems(userId: string): Promise<UploadItem[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  const ownKeys = allKeys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  const values = await Promise.all(ownKeys.map((key) => AsyncStorage.getItem(key)));
  return values.flatMap((json) => (json === null ? [] : [JSON.parse(json) as UploadItem]));
}

export function storeUploadItem(userId: string, item: UploadItem): Promise<void> {
  return AsyncStorage.setItem(getKeyPrefix(userId) + item.id, JSON.stringify(item));
}

export function deleteUploadItem(userId: string, itemId: string): Promise<void> {
  return AsyncStorage.removeItem(getKeyPrefix(userId) + itemId);
}
