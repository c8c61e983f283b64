import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/hooks';
import { useToast } from './Toast';

/** Returns a function that opens a web or `tel:` link and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  return url => {
    device
      .openUrl(url)
      .catch(() => showToast(t('common.openUrlFailed', { url })));
  };
}
