import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { ValidationError } from 'yup';

import { describeErrorCode } from '../../api/errorWording';
import { BareTextInput } from '../../components/BareTextInput';
import { Eye, Lock, MessageQuestion, Send2, UserAdd } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import {
  countCodePoints,
  createLongTextSchema,
  LONG_TEXT_MAX_LENGTH,
} from '../../domain/fieldRules';
import { createId } from '../../domain/ids';
import { formatNumber } from '../../domain/number';
import { sendMessage } from '../../offline/messages/messageWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MentionPicker } from './MentionPicker';
import { completeMention, findPartialMention } from './mentions';
import type { Audience } from './threadAudience';
import { useDraft } from './useDraft';

const LENGTH_WARNING_THRESHOLD = LONG_TEXT_MAX_LENGTH - 200;
// Leaves room for the header and the keyboard on the shortest phones.
const MAX_INPUT_HEIGHT_RATIO = 1 / 6;

const bodySchema = createLongTextSchema('Write a message first.');

function findBodyError(body: string): string | undefined {
  try {
    bodySchema.validateSync(body);
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}

function AudienceLine({ audience }: { audience: Audience }): ReactElement | null {
  const styles = useStyles();
  const color = useTheme().tones[audience.tone].text;
  if (audience.reminder === undefined) return null;
  const AudienceIcon = audience.type === 'team' ? Lock : Eye;
  return (
    <View style={styles.audience}>
      <View>
        <AudienceIcon size={14} color={color} variant="Bold" />
      </View>
      <Text
        variant="badge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.audienceText, { color }]}
      >
        {audience.reminder}
      </Text>
    </View>
  );
}

interface ComposerProps {
  threadId: string;
  audience: Audience;
  onSend(): void;
  onSendRequest(): void;
}

export function Composer({
  threadId,
  audience,
  onSend,
  onSendRequest,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(threadId);
  const [selectionEnd, setSelectionEnd] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const queueMessage = useQueuedWrite(sendMessage);
  const cursor = selectionEnd ?? draft.length;
  const partialMention = audience.type === 'team' ? findPartialMention(draft, cursor) : undefined;
  const characterCount = countCodePoints(draft.trim());

  function changeDraft(text: string): void {
    setDraft(text);
    setErrorMessage(undefined);
  }

  function replaceDraft(edit: { text: string; cursor: number }): void {
    changeDraft(edit.text);
    setSelectionEnd(edit.cursor);
    inputRef.current?.focus();
  }

  function startMention(): void {
    const text = /\S$/.test(draft) ? `${draft} @` : `${draft}@`;
    replaceDraft({ text, cursor: text.length });
  }

  async function sendDraft(): Promise<void> {
    const bodyError = findBodyError(draft);
    setErrorMessage(bodyError);
    if (bodyError) return;
    setDraft('');
    onSend();
    if (!(await queueMessage({ id: createId(), threadId, body: draft.trim() }))) {
      setDraft(draft);
      setErrorMessage(describeErrorCode('storage_failed'));
    }
  }

  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {partialMention !== undefined && (
        <MentionPicker
          partialMention={partialMention}
          onSelect={(name) => replaceDraft(completeMention(draft, cursor, name))}
        />
      )}
      <AudienceLine audience={audience} />
      <View style={styles.controls}>
        {audience.type === 'client' && (
          <RoundButton
            icon={MessageQuestion}
            label="Send a request"
            tone="waiting"
            onPress={onSendRequest}
          />
        )}
        {audience.type === 'team' && (
          <RoundButton
            icon={UserAdd}
            label="Mention a colleague"
            tone="info"
            onPress={startMention}
          />
        )}
        <BareTextInput
          ref={inputRef}
          label={audience.placeholder}
          placeholder={audience.placeholder}
          value={draft}
          onChangeText={changeDraft}
          onSelectionChange={(event) => setSelectionEnd(event.nativeEvent.selection.end)}
          multiline
          style={[styles.input, { maxHeight }, audience.type === 'team' && styles.teamInput]}
        />
        <RoundButton icon={Send2} label="Send" variant="primary" onPress={() => void sendDraft()} />
      </View>
      {characterCount > LENGTH_WARNING_THRESHOLD && (
        <Text
          variant="caption"
          color={characterCount > LONG_TEXT_MAX_LENGTH ? 'danger' : 'textSecondary'}
          align="right"
          tabular
        >
          {formatNumber(characterCount)} of {formatNumber(LONG_TEXT_MAX_LENGTH)}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  audience: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  audienceText: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.summary,
    backgroundColor: colors.input,
  },
  teamInput: { backgroundColor: colors.infoBackground },
}));
