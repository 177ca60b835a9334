import { buildMessage, buildRequest } from '../../test/messageFactories';
import { hasGap, mergeNewestPage } from './messageHistory';

function buildHistory(...sequences: number[]) {
  return { items: sequences.map((sequence) => buildMessage(sequence)) };
}

describe('mergeNewestPage', () => {
  it('keeps older messages that join the page', () => {
    expect(mergeNewestPage(buildHistory(2, 1), buildHistory(4, 3))).toEqual(
      buildHistory(4, 3, 2, 1),
    );
  });

  it('drops older messages below a gap', () => {
    expect(mergeNewestPage(buildHistory(2, 1), buildHistory(5, 4))).toEqual(buildHistory(5, 4));
  });

  it('keeps a message that arrived during the fetch', () => {
    expect(mergeNewestPage(buildHistory(3, 1), buildHistory(2, 1))).toEqual(buildHistory(3, 2, 1));
  });

  it('drops an older open request, which may have been withdrawn', () => {
    const history = { items: [buildMessage(2), buildMessage(1, { request: buildRequest() })] };

    expect(mergeNewestPage(history, buildHistory(3))).toEqual(buildHistory(3, 2));
  });
});

it.each([
  [[], false],
  [[7], false],
  [[3, 2], false],
  [[3, 1], true],
])('hasGap(%j) is %s', (sequences, expected) => {
  expect(hasGap(buildHistory(...sequences))).toBe(expected);
});
