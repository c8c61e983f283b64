import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/ui/Button';
import { TextField } from '../../src/components/ui/TextField';
import { refreshBundle } from '../../src/library/refresh';
import { selectBundle } from '../../src/library/selectors';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import type { ContentState } from '../standIns/contentSource';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

export function ContentSection({ controls }: SectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const { version } = useAppSelector(selectBundle);
  const [content, setContent] = useControl<ContentState>(controls, 'content');
  const [lastResult, setLastResult] = useState('none');
  return (
    <PanelSection title="Content">
      <TextField
        label="Bundle URL"
        hint={`Version ${version} is in use. Last refresh: ${lastResult}.`}
        autoCapitalize="none"
        inputMode="url"
        value={content.url}
        onChangeText={url => setContent({ url })}
      />
      <Button
        variant="tonal"
        label="Refresh bundle"
        onPress={async () => setLastResult(await dispatch(refreshBundle()))}
      />
    </PanelSection>
  );
}
