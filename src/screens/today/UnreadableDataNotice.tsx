import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dismissUnreadableNotice,
  selectUndismissedKeys,
} from '../../backup/unreadableNotice';
import { Notice } from '../../components/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { ALL_TABLES } from '../../store/tables';

export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const count = useAppSelector(
    state => selectUndismissedKeys(state, ALL_TABLES).length,
  );
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('backup.unreadable.message', { count })}
      actions={[
        {
          label: t('backup.export.action'),
          onPress: () => navigation.navigate('Backup'),
        },
        {
          label: t('backup.unreadable.dismiss'),
          onPress: () => dispatch(dismissUnreadableNotice(ALL_TABLES)),
        },
      ]}
    />
  );
}
