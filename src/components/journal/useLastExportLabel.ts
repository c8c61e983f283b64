import { useTranslation } from 'react-i18next';
import { selectLastExportDate } from '../../journal/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';

export function useLastExportLabel(): string {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const date = useAppSelector(selectLastExportDate);
  return date === null
    ? t('journal.backup.neverExported')
    : t('journal.backup.lastExport', {
        date: formatDate(date, 'long', locale),
      });
}
