import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { formatVisitTime, getRequestStage, STAGE_STYLES } from './requestLabels.js';

/** A request in a list. Pressing it opens `routeName` with the request's id. */
export const LabRequestCard = memo(({ request, routeName }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const stage = getRequestStage(request);

  return (
    <Card
      onPress={() => navigation.navigate(routeName, { requestId: request.id })}
      style={styles.card}
    >
      <Row>
        <Column fill>
          <AppText variant="strong">{request.test}</AppText>
          <AppText variant="caption" color="secondaryText">
            {`${request.patient?.name ?? t('request.deletedAccount')} · ${request.lab.name}`}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Row wrap justify="space-between">
        <Row gap="xs" style={styles.visitTime}>
          <Icon
            name={request.homeCollection ? 'home-outline' : 'calendar-outline'}
            size={18}
            color="secondaryText"
          />
          <AppText variant="captionStrong">{formatVisitTime(request, formatters)}</AppText>
        </Row>
        <Tag {...STAGE_STYLES[stage]} label={t(`stages.${stage}`)} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, visitTime: { maxWidth: '100%' } });
