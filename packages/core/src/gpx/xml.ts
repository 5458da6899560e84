import type { TNode } from 'txml/txml';

/** Returns the lower-case tag name without its namespace prefix. */
export function getLocalName({ tagName }: TNode): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

export function findElements(nodes: TNode['children'], localName: string): TNode[] {
  return nodes.filter(
    (node): node is TNode =>
      typeof node !== 'string' && (node.tagName === localName || getLocalName(node) === localName),
  );
}

/** Returns the text of an element that has no child elements. */
export function getText({ children }: TNode): string {
  return typeof children[0] === 'string' ? children[0] : '';
}
