import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { reportAppError } from '../../utilities/toAppError.js';
import { Button } from '../Button.js';
import { Column } from '../Column.js';
import { ConfirmSheet } from '../ConfirmSheet.js';
import { DeleteButton } from '../DeleteButton.js';
import { ErrorNotice } from '../ErrorNotice.js';
import { Page } from '../Page.js';

/**
 * A `Page` for a `useSchemaForm` form, with a pinned submit button. When `onSubmit(data)` rejects,
 * the message appears above the button and the values stay. Going back with edits asks first.
 * `deletion`, the props of a `DeleteButton`, adds one whose `onDelete` may leave without that question.
 */
export const FormPage = ({
  form,
  onSubmit,
  submitLabel,
  hasUnsavedInput,
  deletion,
  footer,
  children,
  ...pageProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const [submitError, setSubmitError] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const isWritingRef = useRef(false);
  const isDirty = form.formState.isDirty || hasUnsavedInput;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isDirty || isWritingRef.current) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, isDirty]
  );

  const runWrite = async write => {
    isWritingRef.current = true;
    try {
      await write();
    } finally {
      isWritingRef.current = false;
    }
  };

  const submitData = data =>
    runWrite(() => onSubmit(data)).catch(error =>
      setSubmitError(reportAppError(error, crashReporter))
    );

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
      <Column gap="lg">
        {children}
        {deletion && <DeleteButton {...deletion} onDelete={() => runWrite(deletion.onDelete)} />}
      </Column>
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
