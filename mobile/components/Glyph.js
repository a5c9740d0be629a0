import {Icon} from '../src/device/Icon';
import {useColors} from '../src/theme';

/** A Material Design icon in a colour of the palette. */
export function Glyph({name, size = 22, tone = 'ink'}) {
  return <Icon name={name} size={size} color={useColors()[tone]} />;
}
