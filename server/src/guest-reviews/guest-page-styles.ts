import { Html } from '../pages/html';

export const guestPageStyles = new Html(`<style>
article { margin: 24px -16px 0; padding: 20px 16px 0; border-top: 1px solid var(--border); }
article header { display: flex; align-items: baseline; justify-content: space-between; flex-wrap: wrap; gap: 0 12px; margin-bottom: 12px; }
article h2 { margin: 0; }
article h2 span { font-weight: 400; }
article h3 { margin: 0 0 8px; font-size: 20px; }
small { font-size: 13px; }
.media { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin-bottom: 16px; }
.media > * { margin: 0; min-width: 0; }
.media > :last-child:nth-child(odd) { grid-column: span 2; }
.media img, .media video { display: block; width: 100%; max-height: 420px; object-fit: contain; border-radius: 12px; background: var(--surface); }
.media figcaption { margin-top: 4px; font-size: 13px; }
.comment { margin: 0 0 12px; }
.comment p { margin: 2px 0 0; }
textarea { margin-bottom: 0; resize: vertical; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.actions .button { flex: 1 1 140px; margin: 0; }
.button.quiet { width: auto; min-height: 44px; margin: 0 0 4px; margin-inline-start: auto; padding: 0 4px; background: none; color: var(--accent-text); }
</style>`);
