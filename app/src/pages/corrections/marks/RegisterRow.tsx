import type { CorrectedClass } from '@dinbahi/domain/attendance';
import { isUnmarked, type RegisterEntry } from '@dinbahi/domain/corrections';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row, Touchable } from '../../../components';
import { createStyleHook, radii, sizes, useAppTheme } from '../../../theme';
import { DAY_CLASS_APPEARANCE } from '../../attendance/describeDay';

interface RegisterRowProps {
  entry: RegisterEntry;
  /** The person's unsaved mark. */
  mark: CorrectedClass | undefined;
  onMark: (staffId: string, mark: CorrectedClass | undefined) => void;
}

/** Memoised, so that a tap renders one row of a long register. */
export const RegisterRow = memo(function RegisterRow({
  entry,
  mark,
  onMark,
}: RegisterRowProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const styles = useStyles();

  const isAtWork = entry.isCheckedIn && !entry.isCorrected;
  const dayClass = isUnmarked(entry) ? null : entry.class;
  const savedClass = isAtWork ? 'full' : dayClass;
  const shownClass = mark ?? savedClass;
  const classLabel = t(
    shownClass ? `attendance.classes.${shownClass}` : 'corrections.register.notMarked',
  );
  const choices = (['full', 'half', entry.unworkedClass] as const).filter(
    (choice) => choice !== null,
  );

  function renderChoice(choice: CorrectedClass): ReactElement {
    const isSelected = choice === shownClass;
    const { tone } = DAY_CLASS_APPEARANCE[choice];
    // Marking the class that the scans already give would only remove the day's overtime.
    const nextMark = choice === mark || choice === savedClass ? undefined : choice;

    return (
      <Touchable
        key={choice}
        role="radio"
        label={`${entry.name}: ${t(`attendance.classes.${choice}`)}`}
        aria-checked={isSelected}
        onPress={() => onMark(entry.staffId, nextMark)}
        style={[
          styles.choice,
          isSelected && { borderColor: tones[tone].color, backgroundColor: tones[tone].container },
        ]}
      >
        <AppText variant="value" tone={isSelected ? tone : 'neutral'}>
          {t(`attendance.classMarks.${choice}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row
      title={entry.name}
      detail={isAtWork && !mark ? t('attendance.kinds.in') : classLabel}
      trailing={
        <View role="radiogroup" style={styles.choices}>
          {choices.map(renderChoice)}
        </View>
      }
    />
  );
});

const CHOICE_GAP = 4;

const useStyles = createStyleHook(({ colors }) => ({
  choices: {
    flexDirection: 'row',
    gap: CHOICE_GAP,
    minWidth: 3 * sizes.touchTarget + 2 * CHOICE_GAP,
  },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
