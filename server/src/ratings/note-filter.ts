import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const profanity = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** What people write about pouches and the word list takes for profanity, as whole words. */
const INNOCENT = [
  'assort(ed|ments?)',
  'cumm?in',
  'cumquats?',
  'shiitakes?',
  'analgesics?',
  'rapeseed',
  'rapé',
  'göteborgs rape',
  'fagerstr[oö]ms?',
  // Digits are read as the letters that they resemble.
  '\\d+(mg)?',
];
const INNOCENT_WORD = new RegExp(`(?<![\\p{L}\\d])(${INNOCENT.join('|')})(?![\\p{L}\\d])`, 'giu');

const LINK = /https?:\/\/|\bwww\.|\w\.(com|net|org|shop|store|co\.uk)\b/i;

/** Profanity waits for the operator, and so do links: ratings never point to a shop. */
export const needsReview = (note: string) =>
  LINK.test(note) || profanity.hasMatch(note.replace(INNOCENT_WORD, ' '));
