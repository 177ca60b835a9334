import type { ReactElement } from 'react';

import { type Tone, useTheme } from '../theme/theme';
import { CheckMark } from './CheckMark';
import { Check, type Icon } from './icons';
import { Row } from './Row';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: Icon;
  tone?: Tone;
  disabledReason?: string;
}

interface OptionRowProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
}

export function OptionRow({ option, role, checked, onPress }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const radioMark = checked ? <Check size={20} color={colors.accentText} /> : null;
  return (
    <Row
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      tone={option.tone}
      disabledReason={option.disabledReason}
      role={role}
      checked={checked}
      trailing={role === 'checkbox' ? <CheckMark checked={checked} shape="square" /> : radioMark}
      onPress={onPress}
    />
  );
}
