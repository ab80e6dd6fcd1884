import { WEEKDAYS_FROM_MONDAY } from '@kushal/domain/common/time.js';
import { FACILITY_LIMITS } from '@kushal/domain/facilities/limits.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { createId } from '../../utilities/createId.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { DateField } from '../../widgets/form/DateField.js';
import { Field } from '../../widgets/form/Field.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { Row } from '../../widgets/Row.js';

const NEW_PERIOD = { weekdays: [1, 2, 3, 4, 5, 6], opensAt: '09:00', closesAt: '17:00' };

const PeriodEditor = ({ period, onChange, onRemove }) => {
  const { t } = useTranslation('facilities');
  const { formatWeekday } = useFormatters();

  return (
    <Card>
      <ChoiceField
        isMultiple
        label={t('form.days')}
        options={WEEKDAYS_FROM_MONDAY.map(value => ({ value, label: formatWeekday(value) }))}
        value={period.weekdays}
        onChange={weekdays => onChange({ ...period, weekdays })}
      />
      <FieldRow>
        <DateField
          fill
          mode="time"
          label={t('form.opensAt')}
          value={period.opensAt}
          onChange={opensAt => onChange({ ...period, opensAt })}
        />
        <DateField
          fill
          mode="time"
          label={t('form.closesAt')}
          hint={period.closesAt <= period.opensAt ? t('form.nextDay') : null}
          value={period.closesAt}
          onChange={closesAt => onChange({ ...period, closesAt })}
        />
      </FieldRow>
      <Row>
        <Button
          variant="text"
          tone="error"
          isCompact
          icon="delete-outline"
          label={t('actions.remove')}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
};

/** Edits a list of opening periods. Each period in `value` also has a `key`. */
export const HoursField = ({ value: periods, onChange, error }) => {
  const { t } = useTranslation('facilities');

  return (
    <Field
      label={t('fields.hours')}
      error={error}
      hint={periods.length === 0 ? t('form.unknownHours') : null}
    >
      <Column gap="sm">
        {periods.map(period => (
          <PeriodEditor
            key={period.key}
            period={period}
            onChange={edited => onChange(periods.map(other => (other === period ? edited : other)))}
            onRemove={() => onChange(periods.filter(other => other !== period))}
          />
        ))}
        {periods.length < FACILITY_LIMITS.periodCount && (
          <Button
            variant="outlined"
            icon="plus"
            label={t('form.addHours')}
            onPress={() => onChange([...periods, { ...NEW_PERIOD, key: createId() }])}
          />
        )}
      </Column>
    </Field>
  );
};
