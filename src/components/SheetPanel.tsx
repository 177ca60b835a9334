import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../platform/DeviceContext';
import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { Close } from './icons';
import { Portal } from './Portal';
import { RoundButton } from './RoundButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { hideToast } from './toast';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useFitsOnLine } from './useFitsOnLine';

export interface SheetPanelProps {
  onClose(): void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** With false, the panel has its full height and the content brings its own scroll view. */
  scrollable?: boolean;
  children?: ReactNode;
}

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;
const CLOSE_BUTTON_WIDTH = sizes.touchTarget + spacing.md;

function SheetLayout({
  onClose,
  title,
  subtitle,
  footer,
  scrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { moveScreenReaderFocus } = useDevice();
  const titleRef = useRef<NativeText>(null);
  const titleVariant = useFitsOnLine(title, 'title', CLOSE_BUTTON_WIDTH) ? 'title' : 'smallTitle';
  const isDialog = useWindowDimensions().width > sizes.maxContentWidth;
  useAndroidBackButton(onClose);
  // A screen reader cannot focus the title until it is on the screen.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) moveScreenReaderFocus(titleRef.current);
    }, ENTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [moveScreenReaderFocus]);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        style={styles.scrim}
      />
      {/* A slide ends at the position measured when it began, so the animated view has a fixed
          frame. The panel inside it moves when the keyboard opens or its content loads. */}
      <Animated.View
        entering={SlideInDown.duration(ENTER_DURATION_MS)}
        exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.container,
            { paddingTop: insets.top + spacing.md },
            isDialog && styles.centered,
          ]}
        >
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              !scrollable && styles.fill,
              isDialog
                ? [styles.dialog, { marginBottom: insets.bottom + spacing.md }]
                : { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text ref={titleRef} variant={titleVariant} role="heading" numberOfLines={4}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" numberOfLines={4} maxFontSizeMultiplier={1.5}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <RoundButton icon={Close} label="Close" variant="filled" onPress={onClose} />
            </View>
            {scrollable ? (
              <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

/**
 * A bottom sheet, or on a tablet a centered dialog, that is open for as long as it is mounted and
 * its screen has the focus.
 */
export function SheetPanel(props: SheetPanelProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  // Runs before the content mounts, so an input with autoFocus still opens the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would cover the sheet's controls.
  useLayoutEffect(hideToast, []);
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <SheetLayout {...props} />
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centered: { justifyContent: 'center' },
  dialog: {
    maxWidth: sizes.maxDialogWidth,
    maxHeight: sizes.maxDialogHeight,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
