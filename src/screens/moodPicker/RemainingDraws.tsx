import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TalkToSomeoneRow } from '../../components/moods/TalkToSomeoneRow';
import { Group } from '../../components/ui/Group';
import { Text } from '../../components/ui/Text';
import { selectRemainingTapCount } from '../../moods/selectors';
import { useAppSelector } from '../../state/hooks';

/** At the limit it adds the helpline, which must never be behind the paywall. */
export function RemainingDraws(): ReactElement | null {
  const { t } = useTranslation();
  const count = useAppSelector(selectRemainingTapCount);
  if (count === Infinity) {
    return null;
  }
  return (
    <>
      <Text variant="footnote" color="secondaryText" align="center">
        {count > 0
          ? t('moods.picker.remaining', { count })
          : t('moods.picker.limitReached')}
      </Text>
      {count === 0 && (
        <Group>
          <TalkToSomeoneRow />
        </Group>
      )}
    </>
  );
}
