import { Html } from './html';

/** The app's standard theme, following the reader's light or dark setting. */
export const pageStyles = new Html(`<style>
:root {
  color-scheme: light dark;
  --background: #ffffff; --surface: #f3f4f6; --border: #e5e7eb; --border-strong: #8b93a1;
  --text: #111827; --text-secondary: #4b5563;
  --accent: #3b82f6; --accent-text: #2563eb; --accent-fill: #2563eb; --accent-surface: #eff6ff;
  --danger: #b91c1c; --danger-surface: #fee2e2;
  --success: #166534; --success-surface: #dcfce7;
  --warning: #92400e; --warning-surface: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #111827; --surface: #1f2937; --border: #374151; --border-strong: #6b7280;
    --text: #f9fafb; --text-secondary: #d1d5db; --accent-text: #60a5fa; --accent-surface: #172a4d;
    --danger: #fca5a5; --danger-surface: #451a1a;
    --success: #86efac; --success-surface: #12351f;
    --warning: #fcd34d; --warning-surface: #3b2a0e;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 400 16px/1.45 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
body > header {
  display: flex; align-items: center; justify-content: center; gap: 8px; height: 56px;
  border-bottom: 1px solid var(--border); font-size: 17px; font-weight: 800;
}
main { max-width: 600px; margin: 0 auto; padding: 32px 16px 64px; }
h1 { margin: 0 0 12px; font-size: 28px; line-height: 1.15; font-weight: 800; letter-spacing: -0.02em; }
h2 { margin: 24px 0 8px; font-size: 17px; }
p { margin: 0 0 16px; }
a { color: var(--accent-text); }
label { display: block; margin: 0 0 6px; font-size: 15px; font-weight: 600; }
input[type='email'], input[type='text'], textarea {
  display: block; width: 100%; min-height: 48px; margin: 0 0 16px; padding: 12px; font: inherit;
  border: 1px solid var(--border-strong); border-radius: 8px; background: none; color: inherit;
}
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 400; }
.checkbox input { flex: none; width: 22px; height: 22px; margin: 0; }
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 48px;
  margin: 16px 0; padding: 8px 16px; border: 1px solid transparent; border-radius: 8px;
  background: var(--accent-fill); color: #ffffff; font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.7; }
.button.secondary { border-color: var(--border-strong); background: none; color: var(--text); }
.button.danger { background: #b91c1c; }
.muted { color: var(--text-secondary); }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
.notice { padding: 12px 16px; border-radius: 8px; background: var(--surface); }
.notice.danger { background: var(--danger-surface); color: var(--danger); }
.notice.success { background: var(--success-surface); color: var(--success); }
.notice.warning { background: var(--warning-surface); color: var(--warning); }
</style>`);
