import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useOpenUrl } from '../../components/ui/useOpenUrl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/language';
import { QURAN_TRANSLATIONS } from '../../library/formatSource';
import { selectBundle } from '../../library/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

function LinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Row
      role="link"
      title={title}
      trailing={<Icon name="externalLink" size={18} color="accent" />}
      onPress={() => openUrl(url)}
    />
  );
}

function Paragraph({ children }: { children: string }): ReactElement {
  return (
    <Text variant="callout" style={styles.paragraph}>
      {children}
    </Text>
  );
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { quranNotice, version } = useAppSelector(selectBundle);
  return (
    <Screen title={t('library.sources.title')}>
      <Group title={t('library.sources.quran.title')}>
        <Paragraph>{t('library.sources.quran.credit')}</Paragraph>
        <LinkRow title="tanzil.net" url="https://tanzil.net" />
        <LinkRow title="qul.tarteel.ai" url="https://qul.tarteel.ai" />
      </Group>
      <Group title={t('library.sources.translations.title')}>
        <Paragraph>{t('library.sources.translations.credit')}</Paragraph>
        {LANGUAGES.map(language => (
          <Row
            key={language}
            title={QURAN_TRANSLATIONS[language].translator}
            subtitle={t('library.sources.translations.version', {
              language: LANGUAGE_NAMES[language],
              version: QURAN_TRANSLATIONS[language].version,
            })}
          />
        ))}
        <LinkRow title="QuranEnc.com" url="https://quranenc.com" />
      </Group>
      <Group title={t('library.sources.hadith.title')}>
        <Paragraph>{t('library.sources.hadith.credit')}</Paragraph>
      </Group>
      <Group title={t('library.sources.selection.title')}>
        <Paragraph>{t('library.sources.selection.credit')}</Paragraph>
      </Group>
      <Group title={t('library.sources.calendar.title')}>
        <Paragraph>{t('library.sources.calendar.credit')}</Paragraph>
        <LinkRow title="diyanet.gov.tr" url="https://www.diyanet.gov.tr" />
      </Group>
      <Group title={t('library.sources.places.title')}>
        <Paragraph>{t('library.sources.places.credit')}</Paragraph>
        <LinkRow title="geonames.org" url="https://www.geonames.org" />
        <LinkRow
          title="CC BY 4.0"
          url="https://creativecommons.org/licenses/by/4.0/"
        />
      </Group>
      <Group title={t('library.sources.fonts.title')}>
        <Paragraph>{t('library.sources.fonts.credit')}</Paragraph>
        <LinkRow
          title="SIL Open Font License"
          url="https://openfontlicense.org"
        />
      </Group>
      <Group
        title={t('library.sources.quran.notice')}
        footer={t('library.sources.libraryVersion', { version })}
      >
        <Text
          selectable
          variant="footnote"
          color="secondaryText"
          accessibilityLanguage="en"
          style={styles.paragraph}
        >
          {quranNotice}
        </Text>
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { padding: SPACING.lg } });
