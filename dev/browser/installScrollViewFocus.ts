function isVerticalScrollView(element: HTMLElement): boolean {
  return getComputedStyle(element).overflowY === 'auto';
}

/** Adds each vertical scroll view to the tab order, so that a keyboard can scroll it (WCAG 2.1.1). */
export function installScrollViewFocus(): void {
  const observer = new MutationObserver((mutations) => {
    const scrollViews = mutations
      .flatMap(({ addedNodes }) => [...addedNodes])
      .filter((node) => node instanceof HTMLDivElement)
      .flatMap((element) => [element, ...element.querySelectorAll('div')])
      .filter(isVerticalScrollView);
    for (const scrollView of scrollViews) scrollView.tabIndex = 0;
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
