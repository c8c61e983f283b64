import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { DeleteSheet, type DeleteSheetProps } from './DeleteSheet';

export function DeleteButton(
  props: Pick<DeleteSheetProps, 'id' | 'kind' | 'onDeleted'>,
): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash"
        color="secondaryText"
        label={t(`journal.delete.${props.kind}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        {...props}
      />
    </>
  );
}
