import type {SplashScreen} from '../../src/services/SplashScreen';

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  async hideSplash(): Promise<void> {
    this.isVisible = false;
  }
}
