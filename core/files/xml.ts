import escapeHtml from 'escape-html';
import { SaxesParser } from 'saxes';
import { checkLimit, RefusedFile, SKIPPED_VALUE } from './causes';
import type { Steps } from './steps';
import { decoderFor } from './text';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: readonly XmlElement[];
}

const CHUNK = 2 ** 16;
const NO_ATTRIBUTES = {};
const NO_CHILDREN: readonly XmlElement[] = [];
const MOST_ATTRIBUTES = 1000;

const LONGEST_SHARED = 20;
const MOST_SHARED = 20_000;

/** Makes a function that gives a closed element in its smallest form. Most are short values that recur, and are kept once. */
function compacter(): (element: XmlElement) => XmlElement {
  const shared = new Map<string, XmlElement>();
  return (element) => {
    const { name, attributes, text, children } = element;
    // A list that has grown holds room for more.
    if (children.length > 0) return { name, attributes, text: '', children: children.slice() };
    if (attributes !== NO_ATTRIBUTES || text.length > LONGEST_SHARED) return element;
    const key = `${name} ${text}`;
    if (shared.size < MOST_SHARED && !shared.has(key)) shared.set(key, element);
    return shared.get(key) ?? element;
  };
}

/** The root of a document, with those elements below it that are named. The others cost no memory. */
export function* readXml(bytes: Uint8Array, wanted: ReadonlySet<string>): Steps<XmlElement> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const open: (XmlElement | undefined)[] = [];
  const compact = compacter();
  let root: XmlElement | undefined;
  let [kept, skipped] = [0, 0];
  let ended = false;
  let attributes: XmlElement['attributes'] | undefined;
  let attributeCount = 0;
  const addText = (more: string) => {
    const element = open[open.length - 1];
    if (element?.children.length === 0) element.text += more;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop();
    const parent = open[open.length - 1];
    if (!element || !parent) return;
    if (parent.children === NO_CHILDREN) parent.children = [];
    (parent.children as XmlElement[]).push(compact(element));
  });
  parser.on('opentagstart', () => {
    [attributes, attributeCount] = [undefined, 0];
  });
  parser.on('attribute', ({ name, value }) => {
    // The parser holds all of a tag's attributes, wanted or not.
    if (++attributeCount > MOST_ATTRIBUTES) throw new RefusedFile({ kind: 'foreign' });
    (attributes ??= {})[name] = value;
  });
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const parent = open[open.length - 1];
    const isWanted = !root || (parent && wanted.has(name));
    const element = isWanted
      ? { name, attributes: attributes ?? NO_ATTRIBUTES, text: '', children: NO_CHILDREN }
      : undefined;
    checkLimit('depth', open.push(element));
    if (!element) return checkLimit('values', ++skipped * SKIPPED_VALUE);
    checkLimit('values', ++kept);
    root ??= element;
  });
  parser.on('doctype', (declaration) => {
    if (declaration.includes('<!ENTITY')) throw new RefusedFile({ kind: 'entities' });
  });
  parser.on('error', () => {
    throw new RefusedFile({ kind: ended ? 'truncated' : 'notXml' });
  });
  const decoder = decoderFor(bytes);
  for (let at = 0; at < bytes.length; at += CHUNK) {
    yield at / bytes.length;
    const text = decoder.decode(bytes.subarray(at, at + CHUNK), { stream: true });
    parser.write(at === 0 ? text.trimStart() : text);
  }
  ended = true;
  parser.close();
  return root!;
}

export const childOf = (element: XmlElement | undefined, name: string): XmlElement | undefined =>
  element?.children.find((child) => child.name === name);

export const childrenOf = (element: XmlElement | undefined, name: string): XmlElement[] =>
  element?.children.filter((child) => child.name === name) ?? [];

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** The characters that XML cannot hold in any spelling. */
export const NOT_IN_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

export const xmlText = (text: string): string => escapeHtml(text.replace(NOT_IN_XML, ' ')).replace(/\r/g, '&#13;');
