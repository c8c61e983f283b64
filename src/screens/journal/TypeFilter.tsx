import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { ENTRY_TYPES, type EntryType } from '../../journal/tables';

interface TypeFilterProps {
  /** `null` shows every type. */
  value: EntryType | null;
  onChange: (value: EntryType | null) => void;
}

export const TypeFilter = memo(function TypeFilterContent({
  value,
  onChange,
}: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('journal.filter')}>
      {[null, ...ENTRY_TYPES].map(type => (
        <Chip
          key={type ?? 'all'}
          label={t(`journal.types.${type ?? 'all'}`)}
          checked={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
});
