import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/ui/TextField';
import { parseOwedDayCount } from '../../ramadan/fastRules';
import { selectOwedDayCount } from '../../ramadan/selectors';
import { MAX_OWED_DAY_COUNT } from '../../ramadan/tables';
import { setOwedDayCount } from '../../ramadan/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

/** Stores each valid value as it is typed, so that leaving the screen loses nothing. */
export function OwedDaysField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedDayCount = useAppSelector(selectOwedDayCount);
  const [text, setText] = useState(
    storedDayCount === 0 ? '' : String(storedDayCount),
  );
  const isValid = parseOwedDayCount(text) !== null;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const dayCount = parseOwedDayCount(nextText);
    if (dayCount !== null) {
      dispatch(setOwedDayCount(dayCount));
    }
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('ramadan.makeUp.owedLabel')}
        error={
          isValid
            ? undefined
            : t('ramadan.makeUp.owedInvalid', { max: MAX_OWED_DAY_COUNT })
        }
        value={text}
        placeholder="0"
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(MAX_OWED_DAY_COUNT).length}
        onChangeText={handleChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACING.lg, paddingTop: SPACING.md },
});
