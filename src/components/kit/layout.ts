import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../config/theme';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** Two items at opposite ends. The second wraps if both do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
  attachedStack: { gap: SPACING.xs },
  /** The centred content column, which keeps lines short on a tablet. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
  },
});
