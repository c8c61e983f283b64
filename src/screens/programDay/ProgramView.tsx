import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import type { ProgramDay, UserProgram } from '../../programs/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { DayContent } from './DayContent';
import { DayPicker } from './DayPicker';
import { MarkDoneButton } from './MarkDoneButton';
import { PendingDay } from './PendingDay';
import { ProgramEnding } from './ProgramEnding';
import { RestartSheet } from './RestartSheet';

interface ProgramViewProps {
  program: UserProgram;
  /** `undefined` follows the progress: the current day, or the ending. */
  dayIndex: number | undefined;
  onSelectDay: (dayIndex: number | undefined) => void;
}

/** Returns `undefined` for the ending of a completed program. */
function findDisplayedDay(
  program: UserProgram,
  dayIndex: number | undefined,
): ProgramDay | undefined {
  const selectedDay = program.days.find(day => day.dayIndex === dayIndex);
  return program.progress.state === 'completed'
    ? selectedDay
    : (selectedDay ?? program.currentDay);
}

export function ProgramView({
  program,
  dayIndex,
  onSelectDay,
}: ProgramViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const [isRestartVisible, setIsRestartVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const day = findDisplayedDay(program, dayIndex);

  // The note is the only input and the last element of the content.
  const scrollToNote = useCallback(() => scrollRef.current?.scrollToEnd(), []);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        // On Android the same event resizes the scroll view, one frame later.
        requestAnimationFrame(scrollToNote),
      );
      return () => subscription.remove();
    }, [scrollToNote]),
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [day?.dayIndex]);

  function renderContent(): ReactElement {
    if (!day) {
      return (
        <ProgramEnding
          program={program}
          onRestart={() => setIsRestartVisible(true)}
        />
      );
    }
    return day.status === 'available' || day.status === 'completed' ? (
      <DayContent key={day.dayIndex} program={program} day={day} />
    ) : (
      <PendingDay program={program} day={day} />
    );
  }

  return (
    <Screen
      title={program.titles[language]}
      scrollRef={scrollRef}
      headerActions={
        day &&
        program.progress.state !== 'not_started' && (
          <IconButton
            icon="refresh"
            label={t('programs.restart.action')}
            onPress={() => setIsRestartVisible(true)}
          />
        )
      }
      footer={
        day?.status === 'available' && (
          <MarkDoneButton
            programId={program.id}
            dayIndex={day.dayIndex}
            onDone={() => onSelectDay(undefined)}
            onNoteTooLong={scrollToNote}
          />
        )
      }
    >
      <DayPicker
        days={program.days}
        selectedDayIndex={day?.dayIndex}
        onSelect={onSelectDay}
      />
      {renderContent()}
      <RestartSheet
        programId={program.id}
        visible={isRestartVisible}
        onRestarted={() => onSelectDay(undefined)}
        onClose={() => setIsRestartVisible(false)}
      />
    </Screen>
  );
}
