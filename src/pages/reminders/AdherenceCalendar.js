import { summarizeAdherence } from '@kushal/domain/reminders/history.js';
import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

const LEVELS = {
  all: { icon: 'check', color: 'success', tint: COLORS.successTint },
  some: { icon: 'circle-half-full', color: 'warning', tint: COLORS.warningTint },
  none: { icon: 'close', color: 'error', tint: COLORS.errorTint },
};

/** A seventh, rounded down so that layout rounding never wraps the last day of a week. */
const CELL_PERCENT = 14.28;

const getLevel = doses => {
  const { takenCount, expectedCount } = summarizeAdherence(doses);
  if (doses.length === 0) return 'nothingDue';
  if (takenCount === expectedCount && expectedCount < doses.length) return 'inProgress';
  if (takenCount === 0) return 'none';
  return takenCount === expectedCount ? 'all' : 'some';
};

const DayCell = ({ day, isSelected, onSelect }) => {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const level = getLevel(day.doses);
  const { icon, color = 'secondaryText', tint } = LEVELS[level] ?? {};

  return (
    <Touchable
      aria-label={`${formatDate(day.date)}, ${t(`adherence.levels.${level}`)}`}
      aria-selected={isSelected}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      <View style={[styles.day, { backgroundColor: tint }, isSelected && styles.selectedDay]}>
        <AppText variant="captionStrong" color={color} language="en" maxFontSizeMultiplier={1.4}>
          {Number(day.date.slice(8))}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};

/** The `days` of `listDoseHistory` in weeks from Sunday, each marked by colour and by icon. */
export const AdherenceCalendar = ({ days, selectedDate, onSelect }) => {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();

  return (
    <Card>
      <AppText
        variant="strong"
        align="center"
      >{`${formatDate(days[0].date)} – ${formatDate(days.at(-1).date)}`}</AppText>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            aria-hidden
            variant="label"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.cell}
          >
            {t(`adherence.weekdays.${weekday}`)}
          </AppText>
        ))}
        <View style={{ width: `${days[0].weekday * CELL_PERCENT}%` }} />
        {days.map(day => (
          <DayCell
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </View>
      <Row wrap gap="md" justify="center" aria-hidden>
        {Object.entries(LEVELS).map(([level, { icon, color }]) => (
          <Row key={level} gap="xs">
            <Icon name={icon} size={16} color={color} />
            <AppText variant="caption" color="secondaryText">
              {t(`adherence.levels.${level}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: `${CELL_PERCENT}%`, padding: 2 },
  day: {
    minHeight: TOUCH_TARGET - SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.transparent,
  },
  selectedDay: { borderColor: COLORS.text },
});
