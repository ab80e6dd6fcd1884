import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { COLORS } from '../../styles/tokens.js';
import { preparePage } from '../../utilities/preparePage.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { ModalFooter } from './FullScreenModal.js';

/** Asks for the camera permission, shows the camera, and passes a prepared page to `onCapture`. */
export const Viewfinder = ({ onCapture }) => {
  const { t } = useTranslation('records');
  const { CameraView, imageResizer, permissions } = useServices();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState(null);

  const requestPermission = useCallback(
    () => permissions.request('camera').then(setStatus),
    [permissions]
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  // The user can grant a blocked permission only in the system's settings.
  useEffect(() => {
    if (status !== 'blocked') return undefined;
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await permissions.check('camera')) === 'granted')
        setStatus('granted');
    });
    return () => subscription.remove();
  }, [permissions, status]);

  const takePhoto = async () => {
    onCapture(await preparePage(await cameraRef.current.takePhoto(), imageResizer));
  };

  if (status === null) return <View style={styles.camera} />;
  if (status !== 'granted') {
    const isBlocked = status === 'blocked';
    const problem = status === 'unavailable' ? 'unavailable' : 'permission';
    return (
      <ScrollView>
        <EmptyState
          pictogram="warning"
          title={t(`capture.${problem}Title`)}
          message={t(`capture.${problem}Message`)}
          actionLabel={t(isBlocked ? 'actions.openSettings' : 'actions.retry')}
          onAction={isBlocked ? permissions.openSettings : requestPermission}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <CameraView ref={cameraRef} style={styles.camera} onError={() => setStatus('unavailable')} />
      <ModalFooter>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('capture.hint')}
        </AppText>
        <Button icon="camera" label={t('capture.shutter')} onPress={takePhoto} />
      </ModalFooter>
    </>
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: COLORS.text },
});
