import {StyleSheet} from 'react-native';
import {Fill, Row, Text} from '../../components';
import {daySummary} from '../../src/text/plans';

export const DayHeading = ({day, children}) => (
  <Row style={styles.heading}>
    <Fill gap={0}>
      <Text variant="section" role="heading" aria-level={2}>
        {day.label}
      </Text>
      <Text variant="detail">{daySummary(day)}</Text>
    </Fill>
    {children}
  </Row>
);

const styles = StyleSheet.create({heading: {marginTop: 6}});
