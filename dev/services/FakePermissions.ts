import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  readonly requestedNames: PermissionName[] = [];
  /** The user's answer to a prompt. */
  promptResult: PermissionStatus = 'granted';
  hasOpenedSettings = false;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name] ?? 'denied';
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if ((await this.checkPermission(name)) === 'denied') {
      this.statuses[name] = this.promptResult;
    }
    return this.checkPermission(name);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
