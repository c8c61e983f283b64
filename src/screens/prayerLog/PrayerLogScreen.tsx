// SCAFFOLD
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function PrayerLogScreen(): ReactElement {
  return <Screen title="PrayerLog">{null}</Screen>;
}
