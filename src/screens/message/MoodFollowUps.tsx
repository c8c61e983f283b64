import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TalkToSomeoneRow } from '../../components/moods/TalkToSomeoneRow';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import type { Mood } from '../../library/bundleSchema';
import { shouldOfferSupport } from '../../moods/support';

export function MoodFollowUps({ mood }: { mood: Mood }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        icon="beads"
        title={t('moods.message.dhikr')}
        onPress={() => navigation.navigate('Dhikr', { phraseId: mood.dhikrId })}
      />
      {shouldOfferSupport(mood.id) && <TalkToSomeoneRow />}
    </Group>
  );
}
