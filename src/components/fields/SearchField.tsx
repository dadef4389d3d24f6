import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { TextField } from './TextField';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: Props): ReactElement {
  return (
    <TextField
      label="Search saved jobs"
      isLabelHidden
      placeholder="Search"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      value={query}
      onChangeText={onChangeQuery}
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="textSecondary" size={18} />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="textSecondary"
            size={18}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.lg },
  input: { paddingHorizontal: SPACING.sm },
});
