import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CityChooser } from '../../components/places/CityChooser';
import { CityRow } from '../../components/places/CityRow';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { City } from '../../services/geoService';
import { SPACING } from '../../theme/tokens';
import { ArchIllustration } from './ArchIllustration';
import { StepLayout } from './StepLayout';

interface CityStepProps {
  /** Set when the user came back from the next step. */
  selectedCity: City | undefined;
  onSelect: (city: City) => void;
  onBack: () => void;
}

export function CityStep({
  selectedCity,
  onSelect,
  onBack,
}: CityStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout step="city" onBack={onBack}>
      <CityChooser onSelect={onSelect}>
        {selectedCity && (
          <Group title={t('places.picker.current')}>
            <CityRow
              city={selectedCity}
              icon="pin"
              trailing={<Icon name="arrowRight" color="accent" />}
              onPress={() => onSelect(selectedCity)}
            />
          </Group>
        )}
        <View style={styles.illustration}>
          <ArchIllustration scene="town" />
          <Text variant="footnote" color="secondaryText" align="center">
            {t('onboarding.city.privacy')}
          </Text>
        </View>
      </CityChooser>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
