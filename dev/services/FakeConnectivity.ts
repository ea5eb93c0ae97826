import type {Connectivity} from '../../src/services/Connectivity';

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  addListener(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitChange(isConnected: boolean): void {
    this.listeners.forEach(listener => listener(isConnected));
  }
}
