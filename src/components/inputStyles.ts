import { makeStyles } from '../theme/makeStyles';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../theme/metrics';

export const INPUT_BORDER_WIDTH = 2;

/** The filled frame that text inputs and pickers share. */
export const useInputStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: INPUT_BORDER_WIDTH,
    borderColor: colors.input,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: DISABLED_OPACITY },
}));
