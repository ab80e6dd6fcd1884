import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';

const TAG_PROPS_BY_KIND = {
  chat: { icon: 'chat-outline', tone: 'info' },
  review: { icon: 'star-outline', tone: 'warning' },
};

/** `onChoose({ report, action })` gets the action 'dismiss', or the report's kind to uphold it. */
export const AbuseReportCard = memo(({ report, onChoose }) => {
  const { t } = useTranslation('chat');
  const { formatDateTime } = useFormatters();
  const { kind, reportedSide, reportedName } = report;

  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" wrap>
          <Tag label={t(`reports.kinds.${kind}`)} {...TAG_PROPS_BY_KIND[kind]} />
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(report.createdAt)}
          </AppText>
        </Row>
        <AppText variant="strong">{report.reason}</AppText>
        <Column style={styles.excerpt}>
          <AppText variant="captionStrong" color="secondaryText">
            {t(`reports.authors.${reportedSide ?? 'review'}`, { name: reportedName })}
          </AppText>
          <AppText selectable>{report.excerpt || t('reports.noText')}</AppText>
        </Column>
        <Row wrap align="stretch">
          <Button
            fill
            isCompact
            variant="outlined"
            label={t('reports.dismiss.label')}
            onPress={() => onChoose({ report, action: 'dismiss' })}
          />
          <Button
            fill
            isCompact
            tone="error"
            label={t(`reports.${kind}.label`)}
            onPress={() => onChoose({ report, action: kind })}
          />
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  excerpt: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.background },
});
