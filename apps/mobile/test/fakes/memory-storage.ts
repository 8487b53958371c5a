import type { KeyValueStorage } from '@/core/ports/key-value-storage';

/** Android writes a larger row, but cannot read it back. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

interface StorageFaults {
  /** Reading any key that starts with this prefix rejects. */
  unreadablePrefix?: string;
  readDelayMs?: number;
  /** Writes reject; removals still work. */
  isFull?: boolean;
  /** Writes and removals reject. */
  isReadOnly?: boolean;
  /** Writes and removals take effect and then reject, as part of a batch can on iOS. */
  rejectsAfterChange?: boolean;
}

export class MemoryStorage {
  readonly rows = new Map<string, string>();
  writtenKeys: string[] = [];
  faults: StorageFaults = {};
  private connectionId = 0;

  reset() {
    this.rows.clear();
    this.writtenKeys = [];
    this.faults = {};
  }

  /** Drops every later change through the existing connections, as the end of a process does. */
  closeConnections() {
    this.connectionId += 1;
  }

  openConnection(): KeyValueStorage {
    const { connectionId } = this;
    return {
      getItem: (key) => this.readRow(key),
      getAllKeys: async () => [...this.rows.keys()],
      multiGet: (keys) =>
        Promise.all(keys.map(async (key) => [key, await this.readRow(key)] as const)),
      multiSet: (rows) =>
        this.applyChange(connectionId, () => rows.forEach((row) => this.writeRow(...row))),
      multiRemove: (keys) =>
        this.applyChange(connectionId, () => keys.forEach((key) => this.rows.delete(key))),
    };
  }

  private async readRow(key: string) {
    const { readDelayMs, unreadablePrefix } = this.faults;
    if (readDelayMs !== undefined) {
      await new Promise((resolve) => setTimeout(resolve, readDelayMs));
    }
    if (unreadablePrefix !== undefined && key.startsWith(unreadablePrefix)) {
      throw new Error(`reading key ${key} failed`);
    }
    const value = this.rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  private writeRow(key: string, value: string) {
    if (this.faults.isFull) {
      throw new Error('database or disk is full');
    }
    this.rows.set(key, value);
    this.writtenKeys.push(key);
  }

  private async applyChange(connectionId: number, change: () => void) {
    if (connectionId !== this.connectionId) {
      throw new Error(`connection ${connectionId} is closed`);
    }
    if (this.faults.isReadOnly) {
      throw new Error('attempt to write a readonly database');
    }
    change();
    if (this.faults.rejectsAfterChange) {
      throw new Error('Failed to write manifest file');
    }
  }
}
