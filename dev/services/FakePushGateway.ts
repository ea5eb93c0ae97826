import type {PushGateway, PushMessage} from '../../src/services/PushGateway';

export class FakePushGateway implements PushGateway {
  /** The token of each `register` call, oldest first. */
  readonly registeredTokens: string[] = [];
  isRegistered = false;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(token: string): void {
    this.registeredTokens.push(token);
    this.isRegistered = true;
  }

  unregister(): void {
    this.isRegistered = false;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(message: PushMessage): void {
    if (this.isRegistered) {
      this.handlers.forEach(handler => handler(message));
    }
  }
}
