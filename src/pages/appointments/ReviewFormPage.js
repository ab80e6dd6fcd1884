import { reviewFormSchema } from '@kushal/domain/appointments/schemas.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useSubmitReviewMutation,
  useWatchAppointmentQuery,
} from '../../database/appointments/appointmentsApi.js';
import { validateReviewForm } from '../../generated/appointmentsValidators.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { SPACING, TOUCH_TARGET } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { STAR_VALUES } from '../../widgets/doctors/Stars.js';
import { Field } from '../../widgets/form/Field.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

const StarsField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation('appointments');

  return (
    <Field {...fieldProps}>
      <Card style={styles.card}>
        <Row gap="xs" justify="center" role="radiogroup">
          {STAR_VALUES.map(count => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('doctors:starCount', { count })}
              aria-checked={count === value}
              onPress={() => onChange(count)}
            >
              <Icon
                name={count <= value ? 'star' : 'star-outline'}
                size={TOUCH_TARGET}
                color="star"
              />
            </Touchable>
          ))}
        </Row>
        <AppText variant="strong" color={value ? 'text' : 'secondaryText'} align="center">
          {t(`review.grades.${value}`)}
        </AppText>
      </Card>
    </Field>
  );
};

/** Params: appointmentId. */
export const ReviewFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('appointments');
  const showToast = useToast();
  const { formatDateTime } = useFormatters();
  const { appointmentId } = route.params;
  const { currentData: appointment } = useWatchAppointmentQuery(appointmentId);
  const [submitReview] = useSubmitReviewMutation();
  const form = useSchemaForm({
    validate: validateReviewForm,
    defaultValues: { stars: 0, text: '' },
  });

  const sendReview = async review => {
    await submitReview({ ...review, appointmentId }).unwrap();
    showToast({ message: t('review.sent') });
    navigation.goBack();
  };

  return (
    <FormPage
      form={form}
      title={t('review.title')}
      submitLabel={t('review.submit')}
      onSubmit={sendReview}
    >
      {appointment && (
        <DoctorIdentity
          name={appointment.doctorName}
          specialization={appointment.doctorSpecialization}
          detail={formatDateTime(appointment.start)}
        />
      )}
      <FormField
        component={StarsField}
        control={form.control}
        name="stars"
        label={t('review.stars')}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('review.text')}
        hint={t('review.textHint')}
        isOptional
        multiline
        maxLength={reviewFormSchema.properties.text.maxLength}
      />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 0 },
});
