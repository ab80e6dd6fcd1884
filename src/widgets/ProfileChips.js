import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_ROUTES } from '../routes/account.js';
import { selectProfiles } from '../selectors/account.js';
import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';

/**
 * Chooses a family profile, and selects one that is added from its last chip. With `hasEveryone`,
 * a first chip selects null.
 */
export const ProfileChips = ({ selectedId, onSelect, hasEveryone, canAdd = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useSelector(selectProfiles);
  const profilesBeforeAddRef = useRef(null);

  const addProfile = () => {
    profilesBeforeAddRef.current = profiles;
    navigation.navigate(ACCOUNT_ROUTES.PROFILE_FORM);
  };

  const selectProfile = useEffectEvent(onSelect);
  useEffect(() => {
    const knownIds = profilesBeforeAddRef.current?.map(({ id }) => id);
    const addedProfile = knownIds && profiles.find(({ id }) => !knownIds.includes(id));
    if (!addedProfile) return;
    profilesBeforeAddRef.current = null;
    selectProfile(addedProfile.id);
  }, [profiles]);

  return (
    <ChipRow>
      {hasEveryone && (
        <Chip
          label={t('profiles.everyone')}
          isSelected={!selectedId}
          onPress={() => onSelect(null)}
        />
      )}
      {profiles.map(({ id, name, relation }) => (
        <Chip
          key={id}
          label={relation === 'self' ? t('profiles.me') : name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {canAdd && <Chip icon="plus" label={t('profiles.addFamily')} onPress={addProfile} />}
    </ChipRow>
  );
};
