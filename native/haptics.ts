import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../src/services/haptics';

export const haptics: Haptics = {
  play: effect =>
    trigger(effect === 'tap' ? 'impactLight' : 'notificationSuccess'),
};
