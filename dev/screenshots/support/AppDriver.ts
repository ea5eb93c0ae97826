import type {Page} from '@playwright/test';

import {THERAPIST_ID} from '../../api/builders';
import type {InMemoryApi} from '../../api/InMemoryApi';
import {FakeStorage} from '../../services/FakeStorage';

type Role = Parameters<Page['getByRole']>[0];

/** The steps of a scenario. A string matches the whole name or, failing that, a part of it. */
export class AppDriver {
  /** Copied into the app's keystore by `launchSignedIn`. */
  readonly initialKeystore = new FakeStorage();
  private readonly page: Page;
  private readonly api: InMemoryApi;
  private readonly fontScale: number;

  constructor(page: Page, api: InMemoryApi, fontScale: number) {
    this.page = page;
    this.api = api;
    this.fontScale = fontScale;
  }

  async launchSignedIn(): Promise<void> {
    await this.page.evaluate(options => window.launchApp(options), {
      fontScale: this.fontScale,
      keystoreEntries: [...this.initialKeystore.items],
      session: {
        accessToken: 'stored-access-token',
        therapistId: THERAPIST_ID,
        hasProfile: this.api.records.therapist !== null,
      },
    });
  }

  async launchSignedOut(): Promise<void> {
    await this.page.evaluate(options => window.launchApp(options), {
      fontScale: this.fontScale,
      session: null,
    });
  }

  async pressControl(role: Role, name: string | RegExp): Promise<void> {
    const partialMatches = this.page.getByRole(role, {name});
    const exactMatches = this.page.getByRole(role, {name, exact: true});
    await partialMatches.first().waitFor();
    // Of several controls with one name, the last is in the topmost sheet or dialog.
    const hasExactMatch = (await exactMatches.count()) > 0;
    await (
      hasExactMatch ? exactMatches.last() : partialMatches.first()
    ).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl('button', name);
  }

  async openTab(name: string): Promise<void> {
    await this.pressControl('tab', name);
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, {exact: true}).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({visible: true}).first().waitFor();
  }

  /** Makes the app refetch, as it does when it returns to the foreground. */
  async refetchData(): Promise<void> {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  /** Call it once the content shows, to get the "last updated" banner. */
  async goOffline(): Promise<void> {
    this.api.failureMode = 'offline';
    await this.page.evaluate(() =>
      window.services.connectivity.emitChange(false),
    );
    await this.refetchData();
  }
}
