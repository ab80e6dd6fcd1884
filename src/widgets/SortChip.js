import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from './BottomSheet.js';
import { Card } from './Card.js';
import { Chip } from './Chip.js';
import { RadioRow } from './RadioRow.js';
import { Row } from './Row.js';

/** Shows a list's sort order, and opens a sheet of `values`. Labels are `sortOrders.<value>`. */
export const SortChip = ({ values, selectedValue, onSelect }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const selectAndClose = value => {
    setIsOpen(false);
    onSelect(value);
  };

  return (
    <Row style={styles.row}>
      <Chip icon="sort" label={t(`sortOrders.${selectedValue}`)} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={t('sortBy')} onClose={() => setIsOpen(false)}>
        <Card isList>
          {values.map(value => (
            <RadioRow
              key={value}
              title={t(`sortOrders.${value}`)}
              isSelected={value === selectedValue}
              onPress={() => selectAndClose(value)}
            />
          ))}
        </Card>
      </BottomSheet>
    </Row>
  );
};

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
