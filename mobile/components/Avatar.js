import {StyleSheet, View} from 'react-native';
import {useColors} from '../src/theme';
import {Text} from './Text';

export function Avatar({name, size = 42}) {
  const {avatars} = useColors();
  const words = name.trim().split(/\s+/);
  const initials = words.slice(0, 2).map(word => Array.from(word)[0]);
  const seed = Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  const circle = {width: size, height: size, backgroundColor: avatars[seed % avatars.length]};
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text variant={size < 36 ? 'tab' : 'row'} tone="onAvatar" maxFontSizeMultiplier={1}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
});
