import { LIGHT_COLORS, TONES } from '@/constants/theme';

import { html } from './html';

/**
 * Pages break only between blocks. The heading is inside the first block, because WebKit ignores
 * break-after: avoid. Without blocks the section is omitted.
 */
export function renderSection({ title, caption, blocks }) {
  const heading = html`<div class="heading row">
    <h2>${title}</h2>
    <p class="muted">${caption}</p>
  </div>`;
  return blocks.map(
    (block, index) => html`<div class="block">${index === 0 && heading}${block}</div>`,
  );
}

export function renderDot(color) {
  return html`<span class="dot" style="background: ${color}"></span>`;
}

/** tone is a key of TONES. */
export function renderBadge({ label, tone }) {
  const color = LIGHT_COLORS[TONES[tone].color];
  const background = LIGHT_COLORS[TONES[tone].backgroundColor];
  return html`<span class="badge" style="color: ${color}; background: ${background}"
    >${label}</span
  >`;
}
