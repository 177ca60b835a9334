import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { showErrorToast } from './toast';

// The scheme is required, so that a file name such as `statements.zip` stays text. Unpaired
// parentheses, and punctuation at the end, belong to the sentence.
const URL_PATTERN = /(https?:\/\/(?:[^\s<>"“”()]|\([^\s()]*\))+(?<!['’.,;:!?\]]))/i;

function openLink(url: string): void {
  // Android matches a scheme in lower case only, and a keyboard capitalizes a message's start.
  const normalizedUrl = url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  openURL(normalizedUrl).catch(() => showErrorToast('That link couldn’t be opened.'));
}

/** Renders `text` with its web addresses as links. It takes its style from the enclosing `Text`. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return text.split(URL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} role="link" style={styles.link} onPress={() => openLink(part)}>
        {part}
      </NativeText>
    ),
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
