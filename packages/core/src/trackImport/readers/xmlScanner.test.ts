import { createFileContent } from '../fileContent';
import { createXmlScanner } from './xmlScanner';

function scanChunks(chunks) {
  const content = createFileContent();
  const elements = [];
  const scanner = createXmlScanner(content, {
    onOpen: () => {},
    onClose: (name, text) => elements.push(`${name}=${text}`),
  });
  chunks.forEach((chunk) => scanner.write(chunk));
  scanner.end();
  return { elements, damage: content.damage };
}

describe.each([
  ['prefixes', '<g:a xmlns:g="urn:g"><ns3:B>1</ns3:B></g:a>', ['b=1', 'a=']],
  ['entities', '<a>&lt;&amp;&#233;&#x41;</a>', ['a=<&éA']],
  ['CDATA', '<a>1<![CDATA[<b>&amp;]]>2</a>', ['a=1<b>&amp;2']],
  ['a comment', '<a>1<!-- <b> > -->2</a>', ['a=12']],
  ['a prolog', '<?xml version="1.0"?>\n<!DOCTYPE a [<!ELEMENT a ANY>]><a>1</a>', ['a=1']],
  ['line ends within tags', "<a\n\tb='1'\n>1</a\n>", ['a=1']],
  ['">" in an attribute', `<a b='"x" > y'><c d="1>2"/>3</a>`, ['c=', 'a=3']],
  ['an unbalanced quote', '<a b="1>2</a>', ['a=2']],
])('XML with %s', (_description, xml, elements) => {
  test('is read whole', () => {
    expect(scanChunks([xml])).toEqual({ elements, damage: null });
  });

  test('is read one character at a time', () => {
    expect(scanChunks([...xml])).toEqual({ elements, damage: null });
  });
});
