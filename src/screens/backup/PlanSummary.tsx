import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '../../backup/categories';
import {
  countRows,
  ROW_OUTCOMES,
  type ImportPlan,
} from '../../backup/importPlan';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectFormatLocale } from '../../settings/selectors';
import { selectDeviceTimeZone } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import { getZonedDate } from '../../time/timeZone';

/** Lists what `plan` adds, updates and skips, by category. */
export function PlanSummary({
  plan,
}: {
  plan: ImportPlan;
}): ReactElement | null {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  const timeZone = useAppSelector(selectDeviceTimeZone);
  const exportDate = getZonedDate(Date.parse(plan.exportedAt), timeZone);

  function formatCounts(category: Category): string {
    const counts = countRows(plan, category);
    return ROW_OUTCOMES.filter(outcome => counts[outcome] > 0)
      .map(outcome =>
        t(`backup.preview.${outcome}`, { rowCount: counts[outcome] }),
      )
      .join(' · ');
  }

  const categories = CATEGORIES.filter(
    category => formatCounts(category) !== '',
  );
  if (categories.length === 0) {
    return null;
  }
  return (
    <Group
      title={t('backup.preview.exportDate', {
        date: formatDate(exportDate, 'long', locale),
      })}
      footer={t('backup.preview.explanation')}
    >
      {categories.map(category => (
        <Row
          key={category}
          title={t(`backup.categories.${category}`)}
          value={formatCounts(category)}
        />
      ))}
    </Group>
  );
}
