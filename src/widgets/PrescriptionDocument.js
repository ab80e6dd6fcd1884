import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Divider } from './Divider.js';
import { PrescriptionHeader } from './PrescriptionHeader.js';
import { PrescriptionItem } from './PrescriptionItem.js';

/** A prescription that a doctor wrote in the app on `date`. */
export const PrescriptionDocument = ({
  prescription: { doctor, patient, items, advice },
  date,
}) => {
  const { t } = useTranslation('prescriptions');

  return (
    <Card>
      <PrescriptionHeader doctor={doctor} patient={patient} date={date} />
      {items.map((item, index) => (
        // eslint-disable-next-line react/no-array-index-key -- Items never change, and may repeat.
        <Fragment key={index}>
          <Divider />
          <PrescriptionItem item={item} />
        </Fragment>
      ))}
      {Boolean(advice) && (
        <>
          <Divider />
          <Column>
            <AppText variant="captionStrong" color="secondaryText">
              {t('advice')}
            </AppText>
            <AppText>{advice}</AppText>
          </Column>
        </>
      )}
    </Card>
  );
};
