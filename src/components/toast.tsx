import { createContext, type ReactElement, use } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { darkTheme } from '../theme/theme';
import { Danger, TickCircle } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ToastOptions {
  onUndo?(): void;
}

const ANIMATION_DURATION_MS = 200;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the main button of a sheet. */
const MIN_BOTTOM_OFFSET = 96;

let isUndoOffered = false;

const BottomBarHeightContext = createContext(0);

function useBottomOffset(): number {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomBarOffset = use(BottomBarHeightContext) - bottomInset + spacing.sm;
  return Math.max(keyboardHeight, bottomInset) + Math.max(bottomBarOffset, MIN_BOTTOM_OFFSET);
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  isUndoOffered = options.onUndo !== undefined;
  Toast.show({ type: 'success', text1: message, visibilityTime, props: options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  isUndoOffered = false;
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_DURATION_MS, props: {} });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

/** Has no effect on a toast without Undo. */
export function hideUndoToast(): void {
  if (isUndoOffered) hideToast();
}

function ToastCard({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement {
  const styles = useStyles();
  const marginBottom = useBottomOffset();
  // The card is dark in both appearances.
  const { colors } = darkTheme;
  return (
    <View testID="toast" aria-hidden={!isVisible} style={[styles.card, { marginBottom }]}>
      {type === 'error' ? (
        <Danger size={20} color={colors.danger} variant="Bold" />
      ) : (
        <TickCircle size={20} color={colors.success} variant="Bold" />
      )}
      <Text variant="label" color="onTabBar" style={styles.message}>
        {text1}
      </Text>
      {props.onUndo && (
        <ScalePressable
          label="Undo"
          disabled={!isVisible}
          onPress={() => {
            hide();
            props.onUndo?.();
          }}
          style={styles.undo}
        >
          <Text variant="label" style={{ color: colors.accentText }}>
            Undo
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => (params.text1 ? <ToastCard {...params} /> : null),
  error: (params) => <ToastCard {...params} />,
};

/** `bottomBarHeight` is that of the front screen's tab bar or footer, with the safe area inset. */
export function ToastHost({ bottomBarHeight }: { bottomBarHeight: number }): ReactElement {
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  // The card has its own offset: Toast fixes one at each `show` and avoids only the iOS keyboard.
  return (
    <BottomBarHeightContext value={bottomBarHeight}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        animationConfig={{ type: 'timing', duration }}
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </BottomBarHeightContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    width: '90%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    boxShadow: colors.floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  undo: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
