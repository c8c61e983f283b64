import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui/Group';
import { LiveText } from '../../components/ui/LiveText';
import { Row } from '../../components/ui/Row';
import { selectMakeUpDayCount } from '../../ramadan/selectors';
import { fastingDaysTable } from '../../ramadan/tables';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { loadTable } from '../../storage/load';
import { selectTableStatus } from '../../storage/selectors';
import { OwedDaysField } from './OwedDaysField';

export function MakeUpGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <Group footer={t('ramadan.makeUp.footer')}>
      <MakeUpCountRow />
      <OwedDaysField />
    </Group>
  );
}

function MakeUpCountRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tableStatus = useAppSelector(state =>
    selectTableStatus(state, fastingDaysTable),
  );
  const dayCount = useAppSelector(selectMakeUpDayCount);
  const title = t('ramadan.makeUp.title');

  useEffect(() => {
    dispatch(loadTable(fastingDaysTable));
  }, [dispatch]);

  switch (tableStatus) {
    case 'unloaded':
      return <Row title={title} value={t('common.loading')} />;
    case 'failed':
      return (
        <Row
          title={title}
          subtitle={t('ramadan.makeUp.loadFailed')}
          onPress={() => dispatch(loadTable(fastingDaysTable))}
        />
      );
    case 'loaded':
      return (
        <Row
          title={title}
          trailing={
            <LiveText
              testID="make-up-day-count"
              variant="title"
              color="accent"
              tabular
            >
              {String(dayCount)}
            </LiveText>
          }
        />
      );
  }
}
