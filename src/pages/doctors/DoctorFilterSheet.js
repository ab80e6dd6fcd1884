import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Card } from '../../widgets/Card.js';
import { RadioRow } from '../../widgets/RadioRow.js';
import { SearchField } from '../../widgets/SearchField.js';
import { formatFilterValue, listFilterValues } from './filterOptions.js';

/** A longer list is truncated, and gets a search field. */
const MAX_SHORT_LIST_LENGTH = 20;

/** The options of one filter. Mount it only while it is open. */
export const DoctorFilterSheet = ({ filterName, value, entries, onSelect, onClose }) => {
  const { t } = useTranslation('doctors');
  const [text, setText] = useState('');
  const options = listFilterValues(filterName, entries).map(optionValue => ({
    value: optionValue,
    label: formatFilterValue(filterName, optionValue, t),
  }));
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;
  const shownOptions = options
    .filter(({ label }) => label.toLowerCase().includes(text.trim().toLowerCase()))
    .slice(0, MAX_SHORT_LIST_LENGTH);

  return (
    <BottomSheet isVisible title={t(`filters.${filterName}`)} onClose={onClose}>
      {isLongList && (
        <SearchField placeholder={t('filters.findLocality')} value={text} onChangeText={setText} />
      )}
      {shownOptions.length === 0 ? (
        <AppText color="secondaryText">{t('filters.noOptions')}</AppText>
      ) : (
        <Card isList>
          {shownOptions.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
};
