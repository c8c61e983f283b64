type HapticEffect = 'tap' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}
