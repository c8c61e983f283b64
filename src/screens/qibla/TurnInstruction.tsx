import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../components/ui/announceMessage';
import { Text } from '../../components/ui/Text';
import type { CompassStatus } from '../../qibla/watchCompass';

type Instruction = 'starting' | 'unavailable' | 'aligned' | 'left' | 'right';

function getInstruction(status: CompassStatus): Instruction {
  if (status.kind !== 'live') {
    return status.kind;
  }
  if (status.guidance.isAligned) {
    return 'aligned';
  }
  return status.guidance.turnDegrees > 0 ? 'right' : 'left';
}

export function TurnInstruction({
  status,
}: {
  status: CompassStatus;
}): ReactElement {
  const { t } = useTranslation();
  const instruction = getInstruction(status);
  const label = t(`qibla.instruction.${instruction}`);

  // The degrees are omitted: they change faster than a screen reader speaks.
  useEffect(() => {
    announceMessage(label);
  }, [label]);

  return (
    <Text
      variant="headline"
      color={instruction === 'aligned' ? 'accent' : 'text'}
      align="center"
      tabular
    >
      {status.kind === 'live' && !status.guidance.isAligned
        ? `${label} · ${Math.round(Math.abs(status.guidance.turnDegrees))}°`
        : label}
    </Text>
  );
}
