import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Group } from '../../components/ui/Group';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/language';
import { selectLanguage, selectSettings } from '../../settings/selectors';
import {
  APPEARANCES,
  ARABIC_TEXT_SIZES,
  settingsDocument,
  type Settings,
} from '../../settings/settingsDocument';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateDocument } from '../../storage/write';

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const currentLanguage = useAppSelector(selectLanguage);

  function updateSettings(changes: Partial<Settings>): void {
    dispatch(updateDocument(settingsDocument, changes));
  }

  return (
    <Group title={t('settings.display.title')}>
      <ChoiceRow
        icon="globe"
        title={t('settings.display.language')}
        choices={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={currentLanguage}
        onChange={language => updateSettings({ language })}
      />
      <ChoiceRow
        icon="contrast"
        title={t('settings.display.appearance')}
        choices={APPEARANCES.map(value => ({
          value,
          label: t(`settings.display.appearances.${value}`),
        }))}
        value={settings.appearance}
        onChange={appearance => updateSettings({ appearance })}
      />
      <ChoiceRow
        icon="textSize"
        title={t('settings.display.arabicTextSize')}
        choices={ARABIC_TEXT_SIZES.map(value => ({
          value,
          label: t(`settings.display.sizes.${value}`),
        }))}
        value={settings.arabicTextSize}
        onChange={arabicTextSize => updateSettings({ arabicTextSize })}
      />
    </Group>
  );
}
