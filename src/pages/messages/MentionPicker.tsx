import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { matchesPartialMention } from './mentions';
import { useColleagues } from './useColleagues';

interface MentionPickerProps {
  partialMention: string;
  onSelect(name: string): void;
}

export function MentionPicker({
  partialMention,
  onSelect,
}: MentionPickerProps): ReactElement | null {
  const matches = useColleagues().filter(({ displayName }) =>
    matchesPartialMention(displayName, partialMention),
  );
  if (matches.length === 0) return null;
  return (
    <ChipRow>
      {matches.map(({ uid, displayName }) => (
        <Chip
          key={uid}
          label={`@${displayName}`}
          variant="filled"
          onPress={() => onSelect(displayName)}
        />
      ))}
    </ChipRow>
  );
}
