import { buildThreadId, MAX_MESSAGE_LENGTH } from '@kushal/domain/chat/threads.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { sendMessage } from '../../actions/chat.js';
import { shareRecord } from '../../actions/records.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { IconButton } from '../../widgets/IconButton.js';
import { InputBox } from '../../widgets/InputBox.js';
import { ListRow } from '../../widgets/ListRow.js';
import { RecordPickerSheet } from '../../widgets/records/RecordPickerSheet.js';
import { Row } from '../../widgets/Row.js';
import { useDraft } from './useDraft.js';

/** The message field. With `doctor` (`{ id, name }`), a patient can attach a record, which shares it. */
export const Composer = ({ participants, appointmentId, doctor, isDisabled }) => {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const [text, setText] = useDraft(buildThreadId(participants));
  const [record, setRecord] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const body = text.trim();
  const excessLength = body.length - MAX_MESSAGE_LENGTH;
  const canSend = !isDisabled && excessLength <= 0 && Boolean(body || record);

  const submitMessage = async () => {
    if (record) await dispatch(shareRecord({ record, doctor }));
    setText('');
    setRecord(null);
    await dispatch(sendMessage({ ...participants, body, recordId: record?.id, appointmentId }));
  };

  const attachRecord = selectedRecord => {
    setRecord(selectedRecord);
    setIsPickerVisible(false);
  };

  return (
    <>
      {record && (
        <ListRow
          icon="file-document-outline"
          title={record.title}
          subtitle={t('composer.shareHint')}
          trailing={
            <IconButton
              icon="close"
              label={t('composer.removeRecord')}
              onPress={() => setRecord(null)}
            />
          }
        />
      )}
      {excessLength > 0 && (
        <AppText role="alert" variant="captionStrong" color="error">
          {t('composer.tooLong', { count: excessLength })}
        </AppText>
      )}
      <Row align="flex-end">
        <InputBox
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={setText}
          hasError={excessLength > 0}
          style={[styles.box, doctor && styles.boxWithButton]}
          inputStyle={styles.input}
          trailing={
            doctor && (
              <IconButton
                icon="paperclip"
                color="primary"
                label={t('composer.attach')}
                onPress={() => setIsPickerVisible(true)}
              />
            )
          }
        />
        <IconButton
          icon="send"
          color="surface"
          label={t('composer.send')}
          isDisabled={!canSend}
          style={[styles.sendButton, !canSend && styles.disabledButton]}
          onPress={submitMessage}
        />
      </Row>
      <RecordPickerSheet
        isVisible={isPickerVisible}
        onSelect={attachRecord}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: 'flex-end' },
  boxWithButton: { paddingRight: 0 },
  input: { minHeight: 46, maxHeight: 132, paddingVertical: SPACING.md - 2 },
  sendButton: { borderRadius: RADII.pill, backgroundColor: COLORS.primary },
  disabledButton: { backgroundColor: COLORS.background },
});
