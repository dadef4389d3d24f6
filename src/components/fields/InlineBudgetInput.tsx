import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SIZES, type ColorName, type TextVariant } from '../../config/theme';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { HoursKey } from './HoursKey';
import { Input, NUMBER_INPUT_PROPS, type InputHandle } from './Input';

/** Room for the caret after the last character. */
const CARET_WIDTH = 4;

interface Props {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onFinishEditing: () => void;
  variant: TextVariant;
  color: ColorName;
  /** Follows the number, as its unit. */
  suffix: ReactNode;
  /** Takes the place of the "h" key while the input has no focus. */
  idleAccessory?: ReactNode;
}

/** A budget that reads as a figure and is edited in place. */
export function InlineBudgetInput({
  text,
  onFinishEditing,
  suffix,
  idleAccessory,
  ...inputProps
}: Props): ReactElement {
  const inputRef = useRef<InputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}
    >
      <View style={[layout.fill, styles.value]}>
        <View style={styles.sizer}>
          {/* This invisible copy makes the input as wide as its text. */}
          <Text
            aria-hidden
            variant={inputProps.variant}
            numberOfLines={1}
            style={styles.hiddenText}
          >
            {text || '0'}
          </Text>
          <Input
            {...NUMBER_INPUT_PROPS}
            {...inputProps}
            ref={inputRef}
            value={text}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onFinishEditing();
            }}
            style={styles.input}
          />
        </View>
        {suffix}
      </View>
      {isFocused ? <HoursKey text={text} onChangeText={inputProps.onChangeText} /> : idleAccessory}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  sizer: { maxWidth: '100%' },
  hiddenText: { opacity: 0, paddingRight: CARET_WIDTH },
  input: { position: 'absolute', width: '100%', height: '100%' },
});
