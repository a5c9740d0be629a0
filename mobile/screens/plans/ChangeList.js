import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Text} from '../../components';
import {useCatalogue} from '../../src/hooks/useCatalogue';
import {changeLines} from '../../src/text/plans';

function Line({line: {text, before, after}, isTitle}) {
  const variant = isTitle ? 'row' : 'detail';
  if (text) {
    return <Text variant={variant}>{text}</Text>;
  }
  return (
    <Text variant={variant} aria-label={after && `${before}, changed to ${after}`}>
      <Text variant={isTitle ? 'body' : 'detail'} tone="secondary" style={styles.struck}>
        {before}
      </Text>
      {after && ' → '}
      {after && <Text variant={isTitle ? 'row' : 'label'}>{after}</Text>}
    </Text>
  );
}

/** Changes from `diffPlans`, before and after, under their days. `heading` opens the first caption. */
export function ChangeList({changes, heading}) {
  const {exercises, units} = useCatalogue();
  return (
    <Column>
      {changes.map((change, index) => {
        const {title, details} = changeLines(change, exercises, units);
        const startsDay = index === 0 || change.dayId !== changes[index - 1].dayId;
        const caption = [index === 0 && heading, change.dayLabel].filter(Boolean).join(' · ');
        return (
          <Fragment key={index}>
            {startsDay && (
              <Text variant="caps" style={index > 0 && styles.nextDay}>
                {caption || 'Plan'}
              </Text>
            )}
            <Column gap={1}>
              <Line isTitle line={title} />
              {details.map((line, position) => (
                <Line key={position} line={line} />
              ))}
            </Column>
          </Fragment>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
  nextDay: {marginTop: 6},
});
