import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Key } from '../../components/icons';
import { useIsCompact } from '../../components/useIsCompact';
import { IntroCard } from '../auth/IntroCard';
import { CopyableText } from './CopyableText';

interface RecoveryCodesCardProps {
  codes: string[];
  onDone(): void;
}

export function RecoveryCodesCard({ codes, onDone }: RecoveryCodesCardProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <IntroCard
      icon={Key}
      title="Save your recovery codes"
      message="If you lose your phone, each code signs you in once. Keep them somewhere other than this phone. You won’t see them again."
    >
      <CopyableText
        parts={codes}
        clipboardText={codes.join('\n')}
        copyLabel="Copy codes"
        partWidth={isCompact ? '100%' : '50%'}
      />
      <Button label="I’ve saved them" onPress={onDone} />
    </IntroCard>
  );
}
