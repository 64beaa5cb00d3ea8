/** Runs in the page. Names each control that is too small to tap or sticks out of the screen. */
export function misfitControls(smallest: number) {
  const controls = document.querySelectorAll('[role=button], [role=tab], [role=radio]');
  return Array.from(controls).flatMap((control) => {
    const { width, height, right } = control.getBoundingClientRect();
    // Seven days across a narrow phone, or a month of bars, cannot each be that wide.
    const isInRun = (control.parentElement?.childElementCount ?? 0) >= 7;
    const fits =
      height >= smallest - 1 && (isInRun || width >= smallest - 1) && right <= innerWidth + 1;
    if (fits || width === 0 || control.closest('[inert]')) return [];
    return `${control.ariaLabel ?? control.textContent}: ${width} × ${height}, to ${right}`;
  });
}

/**
 * Runs in the page. Names each short word that is split over two lines or leaves the screen, and
 * any text outside a Text, which a browser shows and a phone throws on.
 */
export function misfitWords() {
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const parent = node.parentElement;
    if (!parent.closest('[dir=auto], textarea')) faults.push(`"${node.data}" is outside a Text`);
    // Text with an ellipsis is cut on purpose.
    if (parent.closest('[inert]') || getComputedStyle(parent).textOverflow === 'ellipsis') continue;
    for (const { 0: word, index } of node.data.matchAll(/(?<![\w@.])\w{2,13}(?![\w@.]*@|\w)/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.length > 1) faults.push(`"${word}" is split`);
      if (lines.some(({ left, right }) => left < 0 || right > innerWidth)) {
        faults.push(`"${word}" is off the screen`);
      }
    }
  }
  return faults;
}
