import type { PermissionService, PermissionStatus } from '@/services/PermissionService';

export class ScriptedPermissions implements PermissionService {
  cameraStatus: PermissionStatus = 'granted';
  /** The user's answer to the next prompt. Without one, a request leaves the status unchanged. */
  promptAnswer: PermissionStatus | Promise<PermissionStatus> | undefined;
  openSettingsCount = 0;

  checkCamera(): Promise<PermissionStatus> {
    return Promise.resolve(this.cameraStatus);
  }

  async requestCamera(): Promise<PermissionStatus> {
    this.cameraStatus = (await this.promptAnswer) ?? this.cameraStatus;
    this.promptAnswer = undefined;
    return this.cameraStatus;
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }
}
