const USUAL_PIXELS = 16;

let scale: number | undefined;

/** A browser doesn't tell its text size, so a sample is measured once. */
export function textScale(): number {
  if (scale !== undefined) return scale;
  const sample = document.body.appendChild(document.createElement('span'));
  sample.className = 'text-base';
  scale = parseFloat(getComputedStyle(sample).fontSize) / USUAL_PIXELS;
  sample.remove();
  return scale;
}
