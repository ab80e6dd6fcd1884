import { REPORTED_MESSAGE_COUNT } from '@kushal/domain/chat/threads.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportChatMutation, useSetThreadBlockedMutation } from '../../database/chat/chatApi.js';
import { validateChatReportForm } from '../../generated/chatValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';

/**
 * The header's menu, to report or block the other side. Its three steps share one sheet, because
 * iOS cannot present a modal while another is closing.
 */
export const ChatMenu = ({ participants, name, isBlocked }) => {
  const { t } = useTranslation('chat');
  const showToast = useToast();
  const [step, setStep] = useState(null);
  const [reportChat] = useReportChatMutation();
  const [setThreadBlocked] = useSetThreadBlockedMutation();
  const form = useSchemaForm({
    validate: validateChatReportForm,
    defaultValues: { reason: '' },
    toData: ({ reason }) => ({ reason: reason.trim() }),
  });
  const closeSheet = () => setStep(null);

  const submitReport = form.handleSubmit(async ({ reason }) => {
    await reportChat({ ...participants, reason }).unwrap();
    form.reset();
    closeSheet();
    showToast({ message: t('report.sent') });
  });

  const blockThread = async () => {
    await setThreadBlocked({ ...participants, isBlocked: true }).unwrap();
    closeSheet();
  };

  const sheets = {
    menu: {
      title: name,
      children: (
        <Card isList>
          <ListRow icon="flag-outline" title={t('report.open')} onPress={() => setStep('report')} />
          {!isBlocked && (
            <ListRow
              icon="cancel"
              color="error"
              title={t('block.open')}
              onPress={() => setStep('block')}
            />
          )}
        </Card>
      ),
    },
    report: {
      title: t('report.open'),
      footer: <Button label={t('report.submit')} onPress={submitReport} />,
      children: (
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t('report.reason')}
          hint={t('report.hint', { messageCount: REPORTED_MESSAGE_COUNT })}
        />
      ),
    },
    block: {
      title: t('block.title', { name }),
      footer: (
        <>
          <Button tone="error" label={t('block.confirm')} onPress={blockThread} />
          <Button variant="text" label={t('actions.notNow')} onPress={closeSheet} />
        </>
      ),
      children: <AppText color="secondaryText">{t('block.message')}</AppText>,
    },
  };

  return (
    <>
      <IconButton icon="dots-vertical" label={t('menu')} onPress={() => setStep('menu')} />
      <BottomSheet isVisible={step !== null} onClose={closeSheet} {...sheets[step]} />
    </>
  );
};
