import {
  FACILITY_TYPES,
  PRICE_BANDS,
  SPECIALIZATIONS,
} from '@kushal/domain/facilities/vocabulary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectFacilities } from '../../selectors/facilities.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Card } from '../../widgets/Card.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { FACILITY_ICONS, formatTag } from '../../widgets/facilities/facilityLabels.js';
import { RadioRow } from '../../widgets/RadioRow.js';

const DISTANCES_KM = [2, 5, 10, 20];

export const NO_FILTERS = {
  type: null,
  isOpenNow: false,
  priceBand: null,
  maxDistanceKm: null,
  specialization: null,
};

export const DEFAULT_FILTERS = { ...NO_FILTERS, type: 'hospital', isOpenNow: true };

const OPTIONAL_FILTER_NAMES = ['priceBand', 'maxDistanceKm', 'specialization'];

const listSpecializations = (facilities, type) => {
  const tags = facilities
    .filter(facility => !type || facility.type === type)
    .flatMap(facility => facility.specializations);
  return [...new Set([...SPECIALIZATIONS.filter(tag => tags.includes(tag)), ...tags])];
};

/** One chip for each filter. A chip opens its options in a sheet, or removes its filter. */
export const FacilityFilterChips = ({ filters, onChange }) => {
  const { t } = useTranslation('facilities');
  const facilities = useSelector(selectFacilities);
  const [openName, setOpenName] = useState(null);

  const definitions = {
    type: { listValues: () => FACILITY_TYPES, formatValue: type => t(`typesPlural.${type}`) },
    priceBand: { listValues: () => PRICE_BANDS, formatValue: band => t(`priceBands.${band}`) },
    maxDistanceKm: {
      listValues: () => DISTANCES_KM,
      formatValue: distance => t('filters.withinKm', { distance }),
    },
    specialization: {
      listValues: () => listSpecializations(facilities, filters.type),
      formatValue: tag => formatTag(t, tag),
    },
  };
  const formatValue = (name, value) => (value ? definitions[name].formatValue(value) : t('all'));

  const setFilter = (name, value) => {
    setOpenName(null);
    // A specialization belongs to the previous type, and would leave the list empty.
    onChange({ ...filters, ...(name === 'type' && { specialization: null }), [name]: value });
  };

  return (
    <>
      <ChipRow>
        <Chip
          isSelected
          icon="menu-down"
          label={formatValue('type', filters.type)}
          accessibilityHint={t('filters.type')}
          onPress={() => setOpenName('type')}
        />
        <Chip
          label={t('filters.isOpenNow')}
          isSelected={filters.isOpenNow}
          onPress={() => setFilter('isOpenNow', !filters.isOpenNow)}
        />
        {OPTIONAL_FILTER_NAMES.map(name =>
          filters[name] ? (
            <Chip
              key={name}
              isSelected
              isRemovable
              label={formatValue(name, filters[name])}
              onPress={() => setFilter(name, null)}
            />
          ) : (
            <Chip key={name} label={t(`filters.${name}`)} onPress={() => setOpenName(name)} />
          )
        )}
      </ChipRow>
      {openName && (
        <BottomSheet isVisible title={t(`filters.${openName}`)} onClose={() => setOpenName(null)}>
          <Card isList>
            {[...definitions[openName].listValues(), null].map(value => (
              <RadioRow
                key={String(value)}
                icon={
                  openName === 'type'
                    ? (FACILITY_ICONS[value] ?? 'map-marker-multiple-outline')
                    : null
                }
                title={formatValue(openName, value)}
                isSelected={filters[openName] === value}
                onPress={() => setFilter(openName, value)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
};
