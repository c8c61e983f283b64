import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../components/brand/BrandMark';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { RadioRow } from '../../components/ui/RadioRow';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/language';
import { selectLanguage } from '../../settings/selectors';
import { settingsDocument } from '../../settings/settingsDocument';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateDocument } from '../../storage/write';
import { ArchIllustration } from './ArchIllustration';
import { StepLayout } from './StepLayout';

export function LanguageStep({
  onContinue,
}: {
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(selectLanguage);
  return (
    <StepLayout
      step="language"
      illustration={
        <ArchIllustration scene="night">
          <BrandMark size={96} />
        </ArchIllustration>
      }
      footer={<Button label={t('onboarding.continue')} onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label={t('onboarding.language.label')}>
        <Group title={t('onboarding.language.label')}>
          {LANGUAGES.map(language => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              checked={language === currentLanguage}
              onPress={() =>
                dispatch(updateDocument(settingsDocument, { language }))
              }
            />
          ))}
        </Group>
      </View>
    </StepLayout>
  );
}
