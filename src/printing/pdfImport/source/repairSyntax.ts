const REGULAR_CHARACTER = String.raw`[^\s\0()<>[\]{}/%]`;

/** In order: a bracket, a hexadecimal string, a comment, a reference, a name, any other word. */
const TOKEN = String.raw`<<|>>|[[\](]|<[^<>]*>|%[^\r\n]*|\d+\s+\d+\s+R\b|/${REGULAR_CHARACTER}*|${REGULAR_CHARACTER}+`;

const VALID_TOKEN = /^([/<(]|\d+\s+\d+\s+R$|[+-]?(\d+\.?\d*|\.\d+)$|true$|false$)/;

/**
 * Rewrites the first value in `text` without the mistakes that viewers skip and pdf-lib rejects: a
 * space in a name, a stray word or parenthesis, a key without a value. Throws if it does not end.
 */
export function repairSyntax(text: string): string {
  const openContainers: { isDictionary: boolean; items: string[] }[] = [];
  const pattern = new RegExp(TOKEN, 'g');
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    let token = match[0];
    if (token.startsWith('%')) continue;
    if (token === '<<' || token === '[') {
      openContainers.push({ isDictionary: token === '<<', items: [] });
      continue;
    }
    if (token === '(') {
      pattern.lastIndex = findStringEnd(text, match.index);
      token = text.slice(match.index, pattern.lastIndex);
    } else if (token === '>>' || token === ']') {
      const { isDictionary, items = [] } = openContainers.pop() ?? {};
      token = isDictionary ? formatDictionary(items) : `[${items.join(' ')}]`;
    } else if (!VALID_TOKEN.test(token)) {
      token = 'null';
    }
    if (openContainers.length === 0) return token;
    openContainers[openContainers.length - 1].items.push(token);
  }
  if (openContainers.length > 0) throw new Error('A dictionary or an array does not end.');
  return 'null';
}

/** Keeps each name that a value follows. */
function formatDictionary(items: string[]): string {
  let entries = '';
  for (let index = 0; index + 1 < items.length; index++) {
    if (items[index].startsWith('/')) entries += `${items[index]} ${items[++index]} `;
  }
  return `<<${entries}>>`;
}

function findStringEnd(text: string, start: number): number {
  let depth = 0;
  for (let index = start; index < text.length; index++) {
    if (text[index] === '\\') index++;
    else if (text[index] === '(') depth++;
    else if (text[index] === ')' && --depth === 0) return index + 1;
  }
  throw new Error('A string does not end.');
}
