import { type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../theme/makeStyles';
import { spacing } from '../theme/metrics';
import { BannerContext } from './BannerContext';
import { BottomFade } from './BottomFade';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollViewContext } from './ScrollViewContext';
import { HasFooterContext, useBottomInset, useScreenMargin } from './useContentInsets';
import { useRefreshControl } from './useRefreshControl';
import { useToastClearance } from './useToastClearance';

interface ScreenProps extends ScreenHeaderProps {
  variant?: 'stack' | 'tab' | 'plain';
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned to the bottom edge, and to the keyboard while that is open. */
  footer?: ReactNode;
  onRefresh?(): unknown;
  /** With false, `children` fill the screen and bring their own scroll view and margins. */
  scrollable?: boolean;
  centered?: boolean;
  /** The submit button follows the last field, and must stay above the keyboard with it. */
  hasInlineSubmit?: boolean;
  children: ReactNode;
}

/** Keeps a focused input's hint or error above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 48;
const INLINE_SUBMIT_CLEARANCE = 150;

export function Screen({
  variant = 'stack',
  toolbar,
  footer,
  onRefresh,
  scrollable = true,
  centered = false,
  hasInlineSubmit = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingHorizontal = useScreenMargin();
  const refreshControl = useRefreshControl(onRefresh);
  const banner = use(BannerContext);
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const inputClearance = hasInlineSubmit ? INLINE_SUBMIT_CLEARANCE : FOCUSED_INPUT_CLEARANCE;
  useToastClearance(hasFooter ? footerHeight : bottomInset);

  const footerBar = hasFooter && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingHorizontal, paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  );

  return (
    <HasFooterContext value={hasFooter}>
      <View style={styles.fill}>
        <ScreenBackground />
        <View style={[styles.top, { paddingHorizontal, paddingTop: insets.top + spacing.sm }]}>
          {variant !== 'plain' && <ScreenHeader variant={variant} {...headerProps} />}
          {banner}
          {toolbar}
        </View>
        {scrollable ? (
          <>
            <KeyboardAwareScrollView
              ref={scrollViewRef}
              bottomOffset={inputClearance + (hasFooter ? footerHeight - bottomInset : 0)}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              style={styles.fill}
              contentContainerStyle={[
                styles.content,
                centered && styles.centered,
                { paddingHorizontal, paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset) },
              ]}
            >
              <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
            </KeyboardAwareScrollView>
            {footerBar && (
              <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
            )}
          </>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.fill}
          >
            <View style={styles.fill}>{children}</View>
            {footerBar}
          </KeyboardAvoidingView>
        )}
        {variant === 'tab' && !hasFooter && <BottomFade height={bottomInset} />}
      </View>
    </HasFooterContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  top: { gap: spacing.md, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  centered: { justifyContent: 'center' },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
