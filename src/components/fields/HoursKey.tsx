import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
}

/** The number pad has no letters, so this key types the "h" of "1h30". */
export function HoursKey({ text, onChangeText }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Type h for hours"
      onPress={() => onChangeText(/h/i.test(text) ? text : `${text}h`)}
      style={styles.target}
    >
      <View style={styles.key}>
        <Text variant="barTitle" color="accent">
          h
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.accentSurface,
  },
}));
