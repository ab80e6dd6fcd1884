import { isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { COLORS, RADII, SPACING, TONES } from '../../styles/tokens.js';
import { formatAddress } from '../../utilities/formatAddress.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Row } from '../../widgets/Row.js';
import { formatVisitTime, getRequestStage, STAGE_STYLES } from './requestLabels.js';
import { TestSummaryCard } from './TestSummaryCard.js';

const PROGRESS_STAGES = ['requested', 'scheduled', 'done', 'reported'];

const StageCard = ({ request, message }) => {
  const { t } = useTranslation('diagnostics');
  const stage = getRequestStage(request);
  const { tone, icon } = STAGE_STYLES[stage];
  const color = tone === 'neutral' ? 'secondaryText' : tone;
  const stageIndex = PROGRESS_STAGES.indexOf(stage);

  return (
    <Card tone={tone} aria-live="polite" style={styles.stageCard}>
      <Row gap="md">
        <Column fill>
          <AppText variant="heading">{t(`stages.${stage}`)}</AppText>
          {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
        </Column>
        <Icon name={icon} size={40} color={color} />
      </Row>
      {stageIndex !== -1 && (
        <Row gap="xs" aria-hidden>
          {PROGRESS_STAGES.map((name, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                { backgroundColor: index <= stageIndex ? COLORS[color] : TONES[tone].border },
              ]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
};

/** A request as both sides see it. `message` explains its stage; `children` are further rows. */
export const LabRequestDetails = ({ request, message, children }) => {
  const { t } = useTranslation('diagnostics');
  const formatters = useFormatters();
  const { openDirections } = useLinks();
  const { patient, lab, address, preparation, cancellationReason } = request;

  return (
    <>
      <StageCard request={request} message={cancellationReason ?? message} />
      {isOpenRequest(request) && preparation !== '' && (
        <Notice title={t('preparation')} message={preparation} />
      )}
      <TestSummaryCard name={request.test} labName={lab.name} pricePaise={request.pricePaise} />
      <Card isList>
        <ListRow
          icon="calendar-outline"
          overline={t('request.when')}
          title={formatVisitTime(request, formatters)}
        />
        <ListRow
          icon="account-outline"
          overline={t('request.patient')}
          title={patient?.name ?? t('request.deletedAccount')}
        />
        {address && (
          <ListRow
            icon="home-outline"
            overline={t('homeCollection')}
            title={formatAddress(address)}
          />
        )}
        {!request.homeCollection && (
          <ListRow
            icon="map-marker-outline"
            overline={t('request.atLab')}
            title={lab.address || lab.name}
            accessibilityHint={t('actions.directions')}
            trailing={<Icon name="directions" size={26} color="primary" />}
            onPress={() => openDirections(lab)}
          />
        )}
        {children}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  stageCard: { padding: SPACING.lg },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
