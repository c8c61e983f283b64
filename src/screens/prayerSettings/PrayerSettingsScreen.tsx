// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function PrayerSettingsScreen(): ReactElement {
  return <Screen title="PrayerSettings">{null}</Screen>;
}
