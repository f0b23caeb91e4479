import { describe, expect, it } from 'vitest';
import {
  decodeMentions,
  encodeMentions,
  filterMentionCandidates,
  findMentionQuery,
  listMentionedIds,
} from '../../src/content/mentions.ts';

const CANDIDATES = [
  'Sam Okafor',
  'Lena Ortiz',
  'Lena Fischer',
  'Zoë Müller',
  'Ledger',
  'Ledger',
].map((displayName, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  displayName,
}));
const [SAM, LENA_ORTIZ, , ZOE, , SECOND_LEDGER] = CANDIDATES;

describe('encodeMentions', () => {
  it.each([
    ['@Sam check this', `<@${SAM.id}> check this`],
    ['ask @sam okafor, then @Zoë', `ask <@${SAM.id}>, then <@${ZOE.id}>`],
    ['(@Lena Ortiz)', `(<@${LENA_ORTIZ.id}>)`],
  ])('encodes %s', (text, expectedBody) => {
    expect(encodeMentions(text, CANDIDATES)).toBe(expectedBody);
  });

  it.each([
    '@Lena is ambiguous',
    '@Samuel',
    'mail@sam.example',
    'https://example.com/@sam',
    '@',
  ])('leaves %s as text', text => {
    expect(encodeMentions(text, CANDIDATES)).toBe(text);
  });

  it('chooses the picked candidate among equal names', () => {
    expect(encodeMentions('@Ledger', CANDIDATES, [SECOND_LEDGER.id])).toBe(
      `<@${SECOND_LEDGER.id}>`,
    );
  });
});

describe('reading a body', () => {
  it('lists each mentioned id once', () => {
    expect(listMentionedIds(`<@${SAM.id}> <@not-an-id> <@${SAM.id}>`)).toEqual([
      SAM.id,
    ]);
  });

  it('replaces ids with names', () => {
    expect(decodeMentions(`Hi <@${SAM.id}>`, () => '$& Sam')).toBe(
      'Hi @$& Sam',
    );
  });
});

describe('the picker', () => {
  it('finds the query before the caret', () => {
    expect(findMentionQuery('Hi @Lena O and more', 10)).toEqual({
      startIndex: 3,
      query: 'Lena O',
    });
  });

  it('ends the query at a trailing space', () => {
    expect(findMentionQuery('@Sam ', 5)).toBeUndefined();
  });

  it('matches any word of a name without accents', () => {
    expect(filterMentionCandidates(CANDIDATES, 'mul')).toEqual([ZOE]);
  });
});
