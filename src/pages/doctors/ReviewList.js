import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { doctorsApi, useReportReviewMutation } from '../../database/doctors/doctorsApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useToast } from '../../hooks/useToast.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { selectUserId } from '../../selectors/session.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Stars } from '../../widgets/doctors/Stars.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Notice } from '../../widgets/Notice.js';
import { QueryView } from '../../widgets/QueryView.js';
import { ReasonSheet } from '../../widgets/ReasonSheet.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';

const ReviewCard = memo(({ review, onReport }) => {
  const { t } = useTranslation('doctors');
  const { formatDay } = useFormatters();

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Stars count={review.stars} />
        <Row gap="xs">
          <AppText variant="caption" color="secondaryText">
            {formatDay(getKolkataDate(review.createdAt))}
          </AppText>
          <IconButton
            icon="flag-outline"
            color="secondaryText"
            label={t('reviews.report')}
            onPress={() => onReport(review.id)}
            style={styles.reportButton}
          />
        </Row>
      </Row>
      {review.text !== '' && <AppText>{review.text}</AppText>}
    </Card>
  );
});

/** A doctor's reviews, newest first, each of which a signed-in user can report. */
export const ReviewList = ({ doctorId, reviewCount }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const showToast = useToast();
  const userId = useSelector(selectUserId);
  const reviewsQuery = usePagedQuery(doctorsApi.endpoints.listReviews, doctorId);
  const [reportReview] = useReportReviewMutation();
  const [reportedId, setReportedId] = useState(null);

  const startReport = useCallback(
    reviewId => {
      setReportedId(reviewId);
      if (!userId) navigation.navigate(ACCOUNT_ROUTES.SIGN_IN);
    },
    [navigation, userId]
  );
  const sendReport = async reason => {
    await reportReview({ reviewId: reportedId, reason }).unwrap();
    showToast({ message: t('reviews.reported') });
  };

  return (
    <>
      <SectionHeader title={t('reviews.title')} subtitle={t('reviews.subtitle')} />
      <QueryView query={reviewsQuery} skeleton={<Skeleton count={2} leading="none" />}>
        {reviews =>
          reviews.length === 0 ? (
            <Notice icon="star-outline" message={t('noReviews')} />
          ) : (
            reviews.map(review => (
              <ReviewCard key={review.id} review={review} onReport={startReport} />
            ))
          )
        }
      </QueryView>
      {reviewsQuery.hasNextPage && reviewsQuery.currentData?.length < reviewCount && (
        <Button variant="text" label={t('reviews.more')} onPress={reviewsQuery.fetchNextPage} />
      )}
      {reportedId && userId && (
        <ReasonSheet
          title={t('reviews.report')}
          message={t('reviews.reportMessage')}
          confirmLabel={t('reviews.sendReport')}
          onConfirm={sendReport}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  reportButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
