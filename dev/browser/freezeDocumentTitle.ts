/** Keeps the title of `index.html`, which React Navigation would replace with each route's name. */
export function freezeDocumentTitle(): void {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });
}
