/** Returns an estimate of the width of a figure or its label, in multiples of its font size. */
export function estimateTextWidth(text) {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

function getCharacterWidth(character) {
  if (/[\s.,'’]/.test(character)) return 0.3;
  if (/[MWmw%—]/.test(character)) return 1;
  if (/[fijlrt]/.test(character)) return 0.38;
  if (/[a-z]/.test(character)) return 0.62;
  return /[A-Z]/.test(character) ? 0.74 : 0.66;
}
