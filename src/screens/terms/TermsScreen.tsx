import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalSection } from '../../components/legal/LegalSection';
import { Screen } from '../../components/ui/Screen';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = t('legal.terms.sections', { returnObjects: true });
  return (
    <Screen title={t('legal.terms.title')}>
      {Object.values(sections).map(section => (
        <LegalSection key={section.title} {...section} />
      ))}
    </Screen>
  );
}
