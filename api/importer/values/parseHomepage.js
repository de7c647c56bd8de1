/** Also matches the typing errors `htp://`, `http;//`, `http//`, `https:` and `http:///`. */
const WEB_SCHEME = /htt?p(s?)(?:[:;]\/*|\/+)/i;
const OTHER_SCHEME = /^(?!htt?ps?:)[a-z]+:\S/i;
const DOMAIN_NAME = /^([\w가-힣-]+\.)+([a-z]{2,}|한국|xn--\w+)$/i;
const IPV4_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;

/** Drops the text before the URL and any second URL. */
function splitScheme(text) {
  const [textBeforeScheme, secureSuffix, textAfterScheme] = text.split(WEB_SCHEME);
  return {
    // Many school sites have no TLS; those that have it redirect.
    scheme: secureSuffix ? 'https' : 'http',
    remainder: textAfterScheme ?? textBeforeScheme.replace(/^[^/.]*?(?=www\.)|^[^/.]*\s/i, ''),
  };
}

/** Returns the first http(s) URL in `text`, repaired and normalised, or null when it has none. */
export function parseHomepage(text) {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/&(amp;)+/g, '&')
    .replace(/^https?:\/\/\s*(?=https?:)/i, '');
  if (OTHER_SCHEME.test(normalizedText)) return null;

  const { scheme, remainder } = splitScheme(normalizedText);
  const [, authority, path] = remainder.match(/^([^/?#,(]*)([/?#]\S*)?/);
  const [host, nextWord = ''] = authority
    .trim()
    .replace(/\.[.\s]+/g, '.')
    .split(/\s+/);
  const [hostname, port = '', extraPart] = host.replace(/^\.|\.$/g, '').split(':');

  const isHostSplitBySpace = /^\w/.test(nextWord) && !nextWord.startsWith('www.');
  const isHostname = DOMAIN_NAME.test(hostname) || IPV4_ADDRESS.test(hostname);
  if (!isHostname || isHostSplitBySpace || extraPart !== undefined) return null;

  return URL.parse(`${scheme}://${hostname}:${port}${path?.replace(/,$/, '') ?? ''}`)?.href ?? null;
}
