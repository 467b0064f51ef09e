// A page's body scales its text and figure by the custom property `--fit`, from 1 down.

/** In order of preference: the author's lines, the same in two columns, or run together with slashes. */
const PRINT_FLOWS = ['lines', 'columns', 'run-in'];
/** Body text is about 8 pt on A5 at this scale. */
const MIN_LEGIBLE_SCALE = 0.46;
const MIN_PRINT_SCALE = 0.1;
const SEARCH_STEP_COUNT = 6;

function applyScale(body: HTMLElement, scale: number): boolean {
  body.style.setProperty('--fit', String(scale));
  return body.scrollHeight <= body.clientHeight;
}

/** Applies the largest scale that fits. Returns false, with `minScale` applied, if none does. */
function applyLargestScale(body: HTMLElement, minScale: number): boolean {
  if (applyScale(body, 1)) return true;
  if (!applyScale(body, minScale)) return false;
  let fittingScale = minScale;
  let overflowingScale = 1;
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const scale = (fittingScale + overflowingScale) / 2;
    if (applyScale(body, scale)) fittingScale = scale;
    else overflowingScale = scale;
  }
  return applyScale(body, fittingScale);
}

/** Returns false if the body has to scroll: on screen, CSS holds the text at a readable size. */
export function fitTextForScreen(body: HTMLElement): boolean {
  return applyLargestScale(body, MIN_LEGIBLE_SCALE);
}

/** Paper cannot scroll, so the line breaks give way first, and then the legible size. */
export function fitTextForPrint(body: HTMLElement): void {
  for (const flow of PRINT_FLOWS) {
    body.dataset.flow = flow;
    if (applyLargestScale(body, MIN_LEGIBLE_SCALE)) return;
  }
  applyLargestScale(body, MIN_PRINT_SCALE);
}
