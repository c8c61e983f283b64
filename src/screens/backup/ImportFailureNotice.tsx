import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../backup/categories';
import { MAX_IMPORT_MEGABYTES } from '../../backup/format';
import type { ImportFailure } from '../../backup/importData';
import { Notice } from '../../components/ui/Notice';

function formatFailure(t: TFunction, result: ImportFailure): string {
  if (result.failure !== 'invalidRow') {
    return t(`backup.import.failures.${result.failure}`, {
      megabytes: MAX_IMPORT_MEGABYTES,
    });
  }
  const { table, rowIndex, fieldPath } = result;
  return t('backup.import.failures.invalidRow', {
    category: t(`backup.categories.${getCategory(table)}`),
    rowNumber: rowIndex + 1,
    path: fieldPath === null ? table.name : `${table.name}: ${fieldPath}`,
  });
}

export function ImportFailureNotice({
  failure,
}: {
  failure: ImportFailure;
}): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="error" message={formatFailure(t, failure)} />;
}
