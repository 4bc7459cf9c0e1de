/** The app's own colours and inset groups, so the pages read as part of it. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --ground: #f2f2f6; --card: #fff; --text: #0b0b0d; --quiet: #636369;
  --line: #d4d4d9; --accent: #0062d1; --fill: #0066d9; --danger: #be0a1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000; --card: #1c1c1e; --text: #fff; --quiet: #a1a1a7;
    --line: #38383b; --accent: #4da3ff; --fill: #0a6ce0; --danger: #ff7b73;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 1.0625rem/1.35 -apple-system, system-ui, 'Segoe UI', Roboto, sans-serif;
}
main { max-width: 26rem; margin: 0 auto; padding: clamp(24px, 9vh, 96px) 16px 32px; }
.brand { display: flex; align-items: center; gap: 10px; font-weight: 600; }
h1 { margin: 24px 0 6px; font-size: 2rem; line-height: 1.15; }
p { margin: 0 0 20px; color: var(--quiet); }
a { color: var(--accent); }
.group { margin-bottom: 20px; border-radius: 8px; background: var(--card); }
.field { padding: 10px 16px 4px; border-radius: 8px; }
.field + .field { background: linear-gradient(var(--line), var(--line)) 16px 0 / 100% 1px no-repeat; }
.field:focus-within { outline: 2px solid var(--accent); }
label, small { display: block; font-size: 0.8125rem; color: var(--quiet); }
small { padding-bottom: 6px; }
input {
  width: 100%; min-height: 44px; margin-top: -6px; padding: 0; border: 0; outline: 0;
  background: none; color: inherit; font: inherit;
}
.error { color: var(--danger); }
p.error { padding: 12px 16px; border-radius: 8px; background: var(--card); font-weight: 500; }
.button {
  display: block; width: 100%; margin-bottom: 8px; padding: 14px 16px; border: 0; border-radius: 8px;
  background: var(--fill); color: #fff; font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer;
}
.button.plain { background: none; color: var(--accent); font-weight: 400; }
.button.second { background: var(--card); color: var(--accent); }
.button:active { opacity: 0.7; }
.note { margin-top: 12px; font-size: 0.8125rem; text-align: center; }
`;
