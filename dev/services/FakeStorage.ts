import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  nextReadDelayMs = 0;

  async getItem(key: string): Promise<string | null> {
    if (this.nextReadDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.nextReadDelayMs));
      this.nextReadDelayMs = 0;
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.items.clear();
  }
}
