import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../config/theme';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layout } from '../kit/layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

/** The footer rides on the keyboard, so a focused field must stay this far above the keyboard. */
export const FooterHeightContext = createContext(0);

interface Props extends ScreenHeaderProps {
  /** Pinned above the keyboard and the safe area. Holds the screen's primary button. */
  footer?: ReactNode;
  isFooterRaised?: boolean;
  floatingButton?: ReactNode;
  children: ReactNode;
}

export function Screen({
  footer,
  isFooterRaised = false,
  floatingButton,
  children,
  ...headerProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, handleFooterLayout] = useLayoutSize('height');

  // The keyboard covers the tab bar and the safe area, so pinned content rises by the rest only.
  const keyboardOffset = { opened: tabBarHeight ?? insets.bottom };
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View role="main" style={[styles.screen, safeAreaPadding]}>
      <ScreenHeader {...headerProps} />
      <View style={layout.fill}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        <KeyboardStickyView offset={keyboardOffset} style={styles.overlay}>
          <View style={[layout.column, styles.passThrough]}>
            <ToastOutlet />
            {floatingButton && <View style={styles.floatingButton}>{floatingButton}</View>}
          </View>
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView offset={keyboardOffset}>
          <View
            onLayout={handleFooterLayout}
            style={[styles.footer, isFooterRaised && styles.raisedFooter]}
          >
            <View style={[layout.column, layout.tightStack]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  floatingButton: { alignSelf: 'flex-end', marginBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, backgroundColor: colors.background },
  raisedFooter: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    // The first shadow is a hairline, for the dark theme, in which the second cannot be seen.
    boxShadow: `0 -1px 0 ${colors.border}, 0 -6px 16px rgba(0, 0, 0, 0.07)`,
  },
}));
