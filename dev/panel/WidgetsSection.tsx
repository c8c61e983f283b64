import { useMemo, useState, type ReactElement } from 'react';
import { Text } from '../../src/components/ui/Text';
import { selectCurrentMinute } from '../../src/state/deviceSlice';
import { useAppSelector } from '../../src/state/hooks';
import { DAY_MS } from '../../src/time/units';
import {
  SNAPSHOT_DAY_COUNT,
  type WidgetSnapshot,
} from '../../src/widgets/types';
import type { WidgetsState } from '../standIns/widgets';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';
import { CountdownPreview, VersePreview } from './WidgetPreviews';

/** Shows what each widget reads from the stored snapshot, not how a phone draws it. */
export function WidgetsSection({ controls }: SectionProps): ReactElement {
  const [{ snapshotJson, writeCount, failsWrites }, setWidgets] =
    useControl<WidgetsState>(controls, 'widgets');
  const [closedDayCount, setClosedDayCount] = useState(0);
  const now = useAppSelector(selectCurrentMinute) + closedDayCount * DAY_MS;
  const snapshot = useMemo(
    () => (snapshotJson ? (JSON.parse(snapshotJson) as WidgetSnapshot) : null),
    [snapshotJson],
  );
  return (
    <PanelSection title="Widgets">
      <OptionPicker
        label="Snapshot writes fail"
        options={[false, true]}
        value={failsWrites}
        onChange={value => setWidgets({ failsWrites: value })}
      />
      <OptionPicker
        label="Days later, with the app closed"
        options={[0, 3, SNAPSHOT_DAY_COUNT - 1, SNAPSHOT_DAY_COUNT]}
        value={closedDayCount}
        onChange={setClosedDayCount}
      />
      {snapshot && (
        <>
          <Text variant="footnote" color="secondaryText">
            {`Writes: ${writeCount}. Last: ${new Date(snapshot.writtenAt).toISOString()}`}
          </Text>
          <VersePreview snapshot={snapshot} now={now} />
          <CountdownPreview snapshot={snapshot} now={now} kind="prayer" />
          <CountdownPreview snapshot={snapshot} now={now} kind="fasting" />
        </>
      )}
    </PanelSection>
  );
}
