import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';

const COLOR_BY_OUTCOME = {
  created: 'success',
  changed: 'info',
  unchanged: 'text',
  refused: 'error',
};

/** The number of rows with each outcome. */
export const ImportCounts = ({ counts }) => {
  const { t } = useTranslation('inventory');

  return (
    <Row gap="xs" align="flex-start">
      {Object.entries(COLOR_BY_OUTCOME).map(([outcome, color]) => (
        <Column key={outcome} fill accessible>
          <AppText
            variant="emphasis"
            align="center"
            color={counts[outcome] > 0 ? color : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
          >
            {counts[outcome]}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            color="secondaryText"
            maxFontSizeMultiplier={1.1}
          >
            {t(`import.outcomes.${outcome}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
};
