function isCounterpart(old: Node, next: Node): boolean {
  return old.nodeName === next.nodeName && (old as Element).id === (next as Element).id;
}

function copyAttributes(old: Element, next: Element): void {
  for (const name of old.getAttributeNames()) {
    if (!next.hasAttribute(name)) old.removeAttribute(name);
  }
  for (const { name, value } of next.attributes) {
    if (old.getAttribute(name) !== value) old.setAttribute(name, value);
  }
}

/** Makes `old` the same as `next`, keeping each node that is in both. Ids tell siblings apart. */
export function morph(old: Node, next: Node, onText: (changed: Node) => void): void {
  if (old.isEqualNode(next)) return;
  if (!(old instanceof Element && next instanceof Element)) {
    old.nodeValue = next.nodeValue;
    onText(old);
    return;
  }
  copyAttributes(old, next);
  const spare = [...old.childNodes];
  const children = [...next.childNodes].map((wanted) => {
    const at = spare.findIndex((candidate) => isCounterpart(candidate, wanted));
    const [kept] = at < 0 ? [] : spare.splice(at, 1);
    if (kept) morph(kept, wanted, onText);
    return kept ?? wanted;
  });
  for (const unwanted of spare) unwanted.remove();
  children.forEach((child, at) => {
    const there = old.childNodes[at] ?? null;
    if (there !== child) old.insertBefore(child, there);
  });
}
