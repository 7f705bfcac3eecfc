import { DomainError, type ErrorCode, sortByKey } from '@crosscourt/domain';
import { onlineManager } from '@tanstack/react-query';

import {
  deleteUploadItem,
  getOperationTargetId,
  loadUploadItems,
  storeUploadItem,
  type UploadItem,
  type UploadOperation,
} from './uploadItems';
import { getRetryDelay } from '../utils/getRetryDelay';

/** A call goes out unauthenticated when its token refresh fails, so that is worth retrying too. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unreachable', 'unauthenticated'];

/** One account's unsent activities and notes. An item leaves only when the server has acknowledged it. */
export class UploadQueue {
  private items: UploadItem[] = [];
  private readonly listeners = new Set<() => void>();
  private previousChange: Promise<unknown> = Promise.resolve();
  private isUploading = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(
    private readonly userId: string,
    private readonly uploadOperation: (operation: UploadOperation) => Promise<void>,
  ) {}

  readonly getItems = (): UploadItem[] => this.items;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once the stored items are loaded. */
  async startUploading(): Promise<void> {
    this.unsubscribeFromNetwork = onlineManager.subscribe(() => void this.uploadItems());
    this.setItems(await loadUploadItems(this.userId));
    void this.uploadItems();
  }

  stopUploading(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `operation` is stored. It replaces an earlier operation on the same document. */
  async enqueueOperation(operation: UploadOperation): Promise<void> {
    const id = getOperationTargetId(operation);
    await this.serializeChange(() =>
      this.putItem({ formatVersion: 1, id, operation, queuedAt: Date.now(), rejection: null }),
    );
    void this.uploadItems();
  }

  discardItem(itemId: string): Promise<void> {
    return this.serializeChange(() => this.removeItem(itemId));
  }

  /** Tries each waiting item once, oldest first, and schedules a retry if any is left. */
  async uploadItems(): Promise<void> {
    if (this.isUploading) return;
    this.isUploading = true;
    clearTimeout(this.retryTimer);

    const attemptedItems = new Set<UploadItem>();
    try {
      for (let item = this.findNextItem(attemptedItems); item; item = this.findNextItem(attemptedItems)) {
        attemptedItems.add(item);
        await this.uploadItem(item);
      }
    } finally {
      this.isUploading = false;
      this.scheduleRetry();
    }
  }

  private findNextItem(excludedItems: Set<UploadItem>): UploadItem | undefined {
    const canUpload = this.unsubscribeFromNetwork !== null && onlineManager.isOnline();
    return canUpload ? this.items.find((item) => !item.rejection && !excludedItems.has(item)) : undefined;
  }

  private scheduleRetry(): void {
    this.failureCount = this.findNextItem(new Set()) ? this.failureCount + 1 : 0;
    if (this.failureCount > 0) {
      this.retryTimer = setTimeout(() => void this.uploadItems(), getRetryDelay(this.failureCount));
    }
  }

  private async uploadItem(item: UploadItem): Promise<void> {
    let rejection: UploadItem['rejection'] = null;
    try {
      await this.uploadOperation(item.operation);
    } catch (error) {
      if (!(error instanceof DomainError) || TRANSIENT_ERROR_CODES.includes(error.code)) return;
      rejection = { code: error.code, details: error.details };
    }

    await this.serializeChange(async () => {
      const isSuperseded = !this.items.includes(item);
      if (isSuperseded) return;
      await (rejection ? this.putItem({ ...item, rejection }) : this.removeItem(item.id));
    });
  }

  /** Runs changes one at a time, so that an acknowledgement never deletes an edit that is being stored. */
  private serializeChange(applyChange: () => Promise<void>): Promise<void> {
    const change = this.previousChange.then(applyChange);
    this.previousChange = Promise.allSettled([change]);
    return change;
  }

  private async putItem(item: UploadItem): Promise<void> {
    await storeUploadItem(this.userId, item);
    this.setItems([...this.items.filter(({ id }) => id !== item.id), item]);
  }

  private async removeItem(itemId: string): Promise<void> {
    await deleteUploadItem(this.userId, itemId);
    this.setItems(this.items.filter(({ id }) => id !== itemId));
  }

  private setItems(items: UploadItem[]): void {
    this.items = sortByKey(items, (item) => item.queuedAt);
    for (const listener of this.listeners) listener();
  }
}
