import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalSection } from '../../components/legal/LegalSection';
import { Screen } from '../../components/ui/Screen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = t('legal.privacy.sections', { returnObjects: true });
  return (
    <Screen title={t('legal.privacy.title')}>
      {Object.values(sections).map(section => (
        <LegalSection key={section.title} {...section} />
      ))}
    </Screen>
  );
}
