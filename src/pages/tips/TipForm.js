import { LANGUAGES } from '@kushal/domain/common/languages.js';
import { TIP_TOPICS } from '@kushal/domain/tips/topics.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveTipMutation } from '../../database/tips/tipsApi.js';
import { validateTipForm } from '../../generated/tipsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { TIP_ROUTES } from '../../routes/tips.js';
import { getTextStyle } from '../../styles/typography.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { TipArticle } from './TipArticle.js';

const toTipText = ({ topic, title, body, doctorNote }) => ({
  topic,
  title: title.trim(),
  body: body.trim(),
  doctorNote: doctorNote.trim(),
});

/** Edits the article `articleId` in `language`. `versions` are its stored languages. */
export const TipForm = ({ articleId, language, versions }) => {
  const { t } = useTranslation('tips');
  const navigation = useNavigation();
  const [saveTip] = useSaveTipMutation();
  const storedTip = versions.find(version => version.language === language);
  const [isPublished, setIsPublished] = useState(storedTip?.isPublished ?? false);
  const [previewText, setPreviewText] = useState(null);

  const form = useSchemaForm({
    validate: validateTipForm,
    defaultValues: storedTip
      ? toTipText(storedTip)
      : { topic: versions[0]?.topic ?? null, title: '', body: '', doctorNote: '' },
    toData: toTipText,
  });
  const { control } = form;
  const inputStyle = { fontFamily: getTextStyle('body', language).fontFamily };

  const saveAndClose = async text => {
    await saveTip({ ...text, articleId, language, isPublished }).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage
      title={t('editor.title')}
      toolbar={
        <SegmentedControl
          options={LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) }))}
          value={language}
          onChange={nextLanguage =>
            navigation.replace(TIP_ROUTES.TIP_FORM, { articleId, language: nextLanguage })
          }
        />
      }
      form={form}
      submitLabel={t(isPublished ? 'editor.publish' : 'editor.saveDraft')}
      onSubmit={saveAndClose}
    >
      <FormField
        component={ChoiceField}
        control={control}
        name="topic"
        label={t('editor.topic')}
        options={TIP_TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.heading')}
        inputStyle={inputStyle}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('editor.body')}
        inputStyle={inputStyle}
        multiline
      />
      <FormTextField
        control={control}
        name="doctorNote"
        label={t('whenToSeeDoctor')}
        inputStyle={inputStyle}
        multiline
      />
      <Card isList>
        <SwitchRow
          title={t('editor.published')}
          subtitle={t('editor.publishedHint')}
          value={isPublished}
          onChange={setIsPublished}
        />
      </Card>
      <Button
        variant="outlined"
        icon="eye-outline"
        label={t('editor.preview')}
        onPress={form.handleSubmit(text => setPreviewText(text))}
      />
      <BottomSheet isVisible={previewText !== null} onClose={() => setPreviewText(null)}>
        <TipArticle tip={{ ...previewText, language }} />
      </BottomSheet>
    </FormPage>
  );
};
