import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { SearchField } from '../fields/SearchField';
import { layout } from '../kit/layout';
import { SectionHeader } from '../kit/SectionHeader';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
  title: string;
  hint?: string;
}

/** Stays above a `CatalogJobList` while it scrolls. */
export function CatalogSearchBar({ query, onChangeQuery, title, hint }: Props): ReactElement {
  return (
    <View style={[layout.column, layout.stack, styles.bar]}>
      <SearchField query={query} onChangeQuery={onChangeQuery} />
      <SectionHeader title={title} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.xs } });
