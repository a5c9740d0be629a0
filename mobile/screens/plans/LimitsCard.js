import {Card, Fill, Glyph, Row, Text} from '../../components';
import {limitTexts} from '../../src/text/plans';

const ICONS = ['calendar-week', 'layers-outline', 'timer-outline', 'arm-flex-outline'];

export const LimitsCard = ({limits}) => (
  <Card>
    {limitTexts(limits).map((text, index) => (
      <Row key={text} gap={12}>
        <Glyph name={ICONS[index]} size={20} tone="link" />
        <Fill>
          <Text>{text}</Text>
        </Fill>
      </Row>
    ))}
  </Card>
);
