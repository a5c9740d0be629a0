import {StyleSheet} from 'react-native';
import {RADIUS, useColors} from '../src/theme';
import {Glyph} from './Glyph';
import {Row} from './Layout';
import {Text} from './Text';

/** `tone`: link, success, warning, danger or secondary. */
export function Pill({text, icon, tone = 'link'}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row gap={4} style={[styles.pill, {backgroundColor}]}>
      {icon && <Glyph name={icon} size={14} tone={tone} />}
      <Text variant="pill" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill},
  text: {flexShrink: 1},
});
