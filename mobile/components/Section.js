import {StyleSheet} from 'react-native';
import {TOUCH} from '../src/theme';
import {Button} from './Button';
import {Column, Fill, Row} from './Layout';
import {Text} from './Text';

/** `action` is the props of a link at the right of the heading. */
export const Section = ({title, action, children}) => (
  <Column gap={0}>
    <Row style={styles.heading}>
      <Fill>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </Fill>
      {action && <Button kind="link" {...action} />}
    </Row>
    <Column gap={10}>{children}</Column>
  </Column>
);

const styles = StyleSheet.create({heading: {minHeight: TOUCH}});
