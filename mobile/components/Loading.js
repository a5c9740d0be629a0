import {View} from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import {RADIUS, useColors} from '../src/theme';

const HEIGHTS = [96, 72, 72, 72];

/** For a screen that has nothing to show yet. */
export function Loading({heights = HEIGHTS}) {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <SkeletonPlaceholder
        borderRadius={RADIUS.card}
        backgroundColor={colors.line}
        highlightColor={colors.card}>
        <SkeletonPlaceholder.Item>
          {heights.map((height, index) => (
            <SkeletonPlaceholder.Item key={index} height={height} marginBottom={12} />
          ))}
        </SkeletonPlaceholder.Item>
      </SkeletonPlaceholder>
    </View>
  );
}
