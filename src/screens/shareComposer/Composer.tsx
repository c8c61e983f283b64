import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteImage } from '../../components/share/QuoteImage';
import { useImageExport } from '../../components/share/useImageExport';
import { Button } from '../../components/ui/Button';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import type { Quote } from '../../library/quote';
import { selectBundle } from '../../library/selectors';
import { selectLimits } from '../../premium/selectors';
import type { ShareTarget } from '../../services/shareService';
import { selectLanguage } from '../../settings/selectors';
import {
  BACKGROUNDS,
  isBackgroundLocked,
  type Background,
} from '../../share/backgrounds';
import type { TextSize } from '../../share/imageLayout';
import { createShareContent, formatPlainText } from '../../share/shareContent';
import { useAppSelector, useServices } from '../../state/hooks';
import { BackgroundPicker } from './BackgroundPicker';
import { Preview } from './Preview';
import { SecondaryActions } from './SecondaryActions';
import { TextOptions } from './TextOptions';

export function Composer({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const language = useAppSelector(selectLanguage);
  const bundle = useAppSelector(selectBundle);
  const limits = useAppSelector(selectLimits);
  const { offscreenView, pendingTarget, exportImage } = useImageExport();
  const [background, setBackground] = useState<Background>(BACKGROUNDS[0]);
  const [textSize, setTextSize] = useState<TextSize>('medium');
  const [showsSource, setShowsSource] = useState(true);

  const content = createShareContent(quote, language, bundle);
  const composition = { content, background, textSize, showsSource };
  const isLocked = isBackgroundLocked(background, limits);

  function shareImage(target: ShareTarget): void {
    if (isLocked) {
      navigation.navigate('Paywall', { reason: 'backgrounds' });
      return;
    }
    exportImage({
      target,
      fileName: `ferah-${quote.id}.png`,
      renderImage: onReady => <QuoteImage {...composition} onReady={onReady} />,
    });
  }

  async function shareText(): Promise<void> {
    try {
      await share.shareText(formatPlainText(content, showsSource));
    } catch {
      showToast(t('share.failed.text'));
    }
  }

  // With large text these buttons stack, and would fill a small screen as a footer.
  const secondaryActions = (
    <SecondaryActions
      pendingTarget={pendingTarget}
      onShareImage={shareImage}
      onShareText={shareText}
    />
  );
  return (
    <>
      <Screen
        title={t('share.title')}
        footer={
          <>
            {!isLargeText && secondaryActions}
            <Button
              icon={isLocked ? 'lock' : 'share'}
              label={t(isLocked ? 'share.withPremium' : 'share.image')}
              busy={pendingTarget === 'sheet'}
              onPress={() => shareImage('sheet')}
            />
          </>
        }
      >
        <Preview {...composition} />
        <BackgroundPicker value={background} onChange={setBackground} />
        <TextOptions
          textSize={textSize}
          showsSource={showsSource}
          onChangeTextSize={setTextSize}
          onChangeShowsSource={setShowsSource}
        />
        {isLargeText && secondaryActions}
      </Screen>
      {offscreenView}
    </>
  );
}
