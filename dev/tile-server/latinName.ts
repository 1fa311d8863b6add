/** Russian and Kazakh letters, each followed by its transliteration. */
const LETTER_TABLE =
  'аa бb вv гg дd еe ёyo жzh зz иi йy кk лl мm нn оo пp рr сs тt уu фf хkh цts ' +
  'чch шsh щshch ъ ыy ь эe юyu яya әa ғg қk ңn өo ұu үu һh іi';

const LATIN_LETTERS = new Map(
  LETTER_TABLE.split(' ').map(entry => [entry[0], entry.slice(1)]),
);

const GENERIC_TERMS = new Map([
  ['улица', 'St'],
  ['проспект', 'Ave'],
  ['пр-т', 'Ave'],
  ['переулок', 'Ln'],
  ['бульвар', 'Blvd'],
  ['шоссе', 'Hwy'],
  ['мост', 'Bridge'],
  ['парк', 'Park'],
  ['сквер', 'Square'],
  ['площадь', 'Square'],
  ['канал', 'Canal'],
  ['ручей', 'Creek'],
  ['микрорайон', 'District'],
]);

const GENITIVE_SURNAME_PATTERN = /(\S+(?:ов|ев|ин))а$/;

function transliterateText(text: string): string {
  return text.replace(/\p{Script=Cyrillic}/gu, letter => {
    const lowercaseLetter = letter.toLowerCase();
    const latin = LATIN_LETTERS.get(lowercaseLetter) ?? letter;
    return letter === lowercaseLetter
      ? latin
      : latin.charAt(0).toUpperCase() + latin.slice(1);
  });
}

/** Gives the short form of an English map: "улица Жумабека Ташенова" becomes "Tashenov St". */
export function formatLatinName(name: string): string {
  const words = name.replace(/[".]/g, '').split(/\s+/);
  const genericTerm = words.find(word => GENERIC_TERMS.has(word.toLowerCase()));
  const properName = words.filter(word => word !== genericTerm).join(' ');
  if (genericTerm === undefined) {
    return transliterateText(properName);
  }
  const shortName =
    GENITIVE_SURNAME_PATTERN.exec(properName)?.[1] ??
    properName.replace(/батыра$/i, 'Батыр');
  const suffix = GENERIC_TERMS.get(genericTerm.toLowerCase());
  return `${transliterateText(shortName.charAt(0).toUpperCase() + shortName.slice(1))} ${suffix}`.trim();
}
