import { findDates } from './findDates';
import { createWordPattern } from './ocrPatterns';
import { foldText } from '../values/text';

const MAX_NAME_WORD_COUNT = 8;

const NAMED_GREETING =
  /(?:welcome ?to|bienvenue (?:chez|[aà]u?)|(?:shopping|dining|eating|stopping) (?:at|by)|for (?:choosing|visiting|shopping)(?: us)?(?: at\b)?|merci .{0,30}(?:chez|choisi))(?: (.*)|$)/i;
const PRONOUN_PHRASE = /^(?:with|us|our|your|here|today|local|and|nous|notre|votre)\b/i;
const WEBSITE = /(?<![a-z\d-])([a-z\d-]{2,40}) ?\. ?(?:com|ca|net|org)(?![a-z])/;

const STREET_ADDRESS = createWordPattern(
  '\\d[a-z]{0,2},? .{0,30} (?:st|street|ave?|avenue|rd|road|blvd|boulevard|dr|drive|way|lane|ln)',
  '\\d,? .{0,30}(?<![a-z])(?:hwy|highway|pkwy|parkway|route|suite|rue|boul|chemin)',
  'p\\.? ?o\\.? box',
);
const LOCALITY =
  /[, ] ?[A-Z]{2},? \d{5}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|, ?(?!CO\.|PC|LP|MD)[A-Z]{2}$/;
const PHONE_NUMBER = /(?:\b(?:tel|ph|phone)\W{0,3})?(?:1-)?\(?\d{3}\W{1,2}\d{3}\W\d{4}/i;

const DOCUMENT_TITLE =
  /(?:\b(?:sales?|tax|cash|customer|service|official|original|your|transaction|payment|purchase|prepaid|gift|fuel|guest|credit card) )?\b(?:receipt|invoice|estimate|quote|statement|(?:work|repair) order|facture|re[cç]u|soumission)\b.*/i;
const BRANCH_SUFFIX =
  /(?:(?:\b(?:store|restaurant|magasin|succursale) ?)?# ?\d|\bstore \d|[-,] \d|\().*/i;

const NON_VENDOR_TEXT = createWordPattern(
  // Greetings and promotions
  'welcome|thanks?|thankyou|please|bienvenue|merci|^(?:hello|bonjour)$|have a|come again',
  'survey|feedback|sondage|chance|win|tell us|visit|visiting|download|join|sign up|save \\d',
  'coupons?|rebates?|sweepstakes|gift cards?|now hiring',
  'buy one|how was|you|(?<=[ -])your|we|votre|vous|expires?|valid|return\\w*|see back|www|https?',
  // Transaction details
  'copy$|copie|duplicate|reprint|transaction|approved|cashier|server|served by|(?<= )number|manager|mgr|caissier',
  '^(?:order|check|chk|table|ticket|guests?|reg|pump|store|page|no)\\W{0,3}\\d+',
  '^(?:(?:cash )?sale|purchase|paid|order|check|table|store|date|cash|change|tax|dine.?in|take.?out|to go)$',
  '^(?:self.?check.?out|pick.?up|carry.?out|drive.?thru|delivery|for here|eat in|guest check|pour emporter)$',
  '^(?:sub|sous|grand)?.?total$|(?:amount|balance|total) due|qty|items?|amount|description|[gh]st|tps|tvq|tel|fax',
);

/** Verbs, adverbs and claims, which a sentence has and a name rarely does. */
const SLOGAN_WORD = createWordPattern(
  "^(?:how|where|more|get|let'?s)|is|are|it's|our|always|never|every(?:one|day|thing)?|prices",
  '^(?:since|est\\.?) \\d{4}|^(?:proudly|serving|open \\d+)|(?:family|locally).owned',
  'toujours|chaque|depuis|bas prix',
);
/** A period after a word that is too long for an abbreviation. */
const SENTENCE_END = /[a-z]{4}(?<!corp|bros|assoc|dept|ltee)\.+(?: (?!inc|ltd|llc)|$)/;

export function isSlogan(text: string): boolean {
  const foldedText = foldText(text);
  return text.includes(' ') && (SLOGAN_WORD.test(foldedText) || SENTENCE_END.test(foldedText));
}

export function isContactDetail(text: string): boolean {
  return STREET_ADDRESS.test(foldText(text)) || LOCALITY.test(text) || PHONE_NUMBER.test(text);
}

/** "acme" for "www.acme.com" and "info@acme.com". */
export function parseWebsiteName(text: string): string | null {
  return WEBSITE.exec(foldText(text))?.[1] ?? null;
}

/** Rejects numbers, codes, rules of repeated characters and fragments of a logo. */
function hasNameShape(foldedText: string): boolean {
  const letters = foldedText.match(/[\p{L}&]/gu) ?? [];
  const digits = foldedText.match(/\d/g) ?? [];
  return (
    new Set(letters).size >= 2 &&
    letters.length > digits.length &&
    foldedText.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !/[:$%?]|\d[.,]\d\d/.test(foldedText)
  );
}

/** `text` without decoration, title, branch and phone number, or null when it is not a name. */
export function parseVendorName(text: string): string | null {
  const strippedText = text
    .replace(/^(?:from|vendor|merchant|sold by|company):/i, '')
    .replace(PHONE_NUMBER, '')
    .replace(DOCUMENT_TITLE, '')
    .replace(BRANCH_SUFFIX, '');
  const name = /[\p{L}\d].*[\p{L}\d][.):?]?/u.exec(strippedText)?.[0] ?? '';
  const foldedName = foldText(name);
  const isName =
    hasNameShape(foldedName) &&
    !NON_VENDOR_TEXT.test(foldedName) &&
    !WEBSITE.test(foldedName) &&
    !isContactDetail(name) &&
    findDates(foldedName).length === 0;
  return isName ? name : null;
}

/** "Acme" for "Welcome to Acme". The name can wrap to `nextText`. */
export function parseGreetingName(text: string, nextText = ''): string | null {
  const match = NAMED_GREETING.exec(text);
  if (!match) return null;
  const [name = ''] = (match[1] ?? nextText).split(/[,!]/);
  return PRONOUN_PHRASE.test(name) ? null : parseVendorName(name);
}
