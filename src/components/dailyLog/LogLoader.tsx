import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { AppThunk } from '../../state/types';
import { loadRows } from '../../storage/load';
import { selectRow } from '../../storage/selectors';
import type { Table } from '../../storage/table';
import type { IsoDate } from '../../time/isoDate';
import { Notice } from '../ui/Notice';

interface LogLoaderProps {
  /** Resolves to false on failure. Memoize it: each new reference is dispatched. */
  loadThunk: AppThunk<Promise<boolean>>;
  failureMessage: string;
}

/** Renders only after a failed load, when the log would otherwise look empty. */
export function LogLoader({
  loadThunk,
  failureMessage,
}: LogLoaderProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const loadLog = useCallback(async () => {
    setHasLoadFailed(!(await dispatch(loadThunk)));
  }, [dispatch, loadThunk]);

  useEffect(() => {
    loadLog();
  }, [loadLog]);

  return hasLoadFailed ? (
    <Notice
      tone="warning"
      message={failureMessage}
      actions={[{ label: t('common.retry'), onPress: loadLog }]}
    />
  ) : null;
}

interface LogDayLoaderProps {
  /** Keyed by date. */
  table: Table;
  date: IsoDate;
  failureMessage: string;
}

/** A `LogLoader` for the row of `date`, until any screen has loaded or written it. */
export function LogDayLoader({
  table,
  date,
  failureMessage,
}: LogDayLoaderProps): ReactElement | null {
  const isLoaded = useAppSelector(
    state => selectRow(state, table, date) !== undefined,
  );
  const loadThunk = useMemo(() => loadRows(table, [date]), [table, date]);
  return isLoaded ? null : (
    <LogLoader loadThunk={loadThunk} failureMessage={failureMessage} />
  );
}
