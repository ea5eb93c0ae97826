import type {Dialer} from '../../src/services/Dialer';

export class FakeDialer implements Dialer {
  readonly dialedNumbers: string[] = [];

  async dialNumber(phoneNumber: string): Promise<void> {
    this.dialedNumbers.push(phoneNumber);
  }
}
