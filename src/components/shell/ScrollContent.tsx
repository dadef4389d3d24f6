import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../../config/theme';
import { layout } from '../kit/layout';
import { FooterHeightContext } from './Screen';

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  floatingButtonClearance: { paddingBottom: SIZES.button * 2 },
  listHeader: { gap: SPACING.md, marginBottom: SPACING.sm },
  listFooter: { gap: SPACING.md, marginTop: SPACING.md },
});

/** Props for a `FlatList` that is the content of a `Screen`. */
export const SCREEN_LIST_PROPS = {
  contentContainerStyle: [layout.column, styles.content],
  ListHeaderComponentStyle: styles.listHeader,
  ListFooterComponentStyle: styles.listFooter,
  keyboardShouldPersistTaps: 'handled',
  // Lets rows skip rendering while `renderItem` and their item are unchanged.
  strictMode: true,
  initialNumToRender: 8,
  windowSize: 3,
} as const;

/** The same, with room at the end so that a floating button covers no row. */
export const FLOATING_BUTTON_LIST_PROPS = {
  ...SCREEN_LIST_PROPS,
  contentContainerStyle: [layout.column, styles.content, styles.floatingButtonClearance],
} as const;

/** For the tall cards of plans and reports, of which few fit on a screen. */
export const CARD_LIST_PROPS = {
  ...FLOATING_BUTTON_LIST_PROPS,
  initialNumToRender: 5,
  maxToRenderPerBatch: 3,
} as const;

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[layout.column, styles.content, layout.stack]}>
      {children}
    </ScrollView>
  );
}

/** Scrolls the focused field, and the error below it, clear of the keyboard and the footer. */
function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + SIZES.button} />;
}

/** The `renderScrollComponent` of a list on a screen that has a text field. */
export function renderKeyboardScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...props} />;
}

export function FormContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, layout.stack]}
    >
      {children}
    </KeyboardScrollView>
  );
}
