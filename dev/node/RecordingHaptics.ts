import type { HapticEffect, Haptics } from '@/services/Haptics';

export class RecordingHaptics implements Haptics {
  readonly effects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}
