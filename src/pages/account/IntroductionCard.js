import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';

/** Says why a page asks for something. */
export const IntroductionCard = ({ pictogram, message }) => (
  <Card tone="primary">
    <Row gap="md">
      <Pictogram name={pictogram} size={64} />
      <AppText>{message}</AppText>
    </Row>
  </Card>
);
