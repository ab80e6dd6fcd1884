import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { reportAppError } from '../../utilities/toAppError.js';
import { Button } from '../Button.js';
import { Column } from '../Column.js';
import { ConfirmSheet } from '../ConfirmSheet.js';
import { ErrorNotice } from '../ErrorNotice.js';
import { Page } from '../Page.js';

/**
 * A `Page` for a `useSchemaForm` form, with a pinned submit button. When `onSubmit(data)` rejects,
 * the message appears above the button and the values stay. Going back with edits asks first.
 */
export const FormPage = ({
  form,
  onSubmit,
  submitLabel,
  hasUnsavedInput,
  footer,
  children,
  ...pageProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const [submitError, setSubmitError] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const isSubmittingRef = useRef(false);
  const isDirty = form.formState.isDirty || hasUnsavedInput;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isDirty || isSubmittingRef.current) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, isDirty]
  );

  const submitData = async data => {
    isSubmittingRef.current = true;
    try {
      await onSubmit(data);
    } catch (error) {
      setSubmitError(reportAppError(error, crashReporter));
    }
    isSubmittingRef.current = false;
  };

  const submitForm = () => {
    setSubmitError(null);
    return form.handleSubmit(submitData)();
  };

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={hasFieldErrors ? { reason: 'form_invalid' } : submitError} />
          {footer}
          <Button label={submitLabel ?? t('actions.save')} onPress={submitForm} />
        </>
      }
      {...pageProps}
    >
      <Column gap="lg">{children}</Column>
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Page>
  );
};
