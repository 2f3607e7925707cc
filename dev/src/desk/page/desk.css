:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #101826);
  --border: light-dark(#e2e8f0, #1e293b);
  --muted: light-dark(#64748b, #94a3b8);
  --link: light-dark(#26413c, #1db184);
}
body {
  margin: 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  color: light-dark(#0f172a, #e6eef3);
  background: light-dark(#f9fafb, #0b1220);
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 28px;
  color: #fff;
  background: #26413c;
}
header a {
  color: #fbbf24;
}
h1,
h2 {
  margin: 0;
  font-size: 18px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 20px;
  max-width: 1200px;
  margin: auto;
  padding: 20px;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.wide {
  grid-column: 1/-1;
}
p,
small {
  display: block;
  margin: 0;
  color: var(--muted);
}
ul {
  margin: 12px 0;
  padding: 0;
  list-style: none;
}
#people li,
#mail li {
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
#people li {
  display: grid;
  grid-template-columns: 1fr auto auto;
  gap: 8px;
  align-items: center;
}
#mail {
  max-height: 560px;
  overflow: auto;
}
pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  font-size: 13px;
}
#labels {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 20px;
  text-align: center;
}
#labels img {
  display: block;
  width: 160px;
  margin: auto;
  border-radius: 12px;
}
button {
  padding: 10px 16px;
  border: 1px solid #285b5b;
  border-radius: 14px;
  font: inherit;
  color: #fff;
  background: #285b5b;
  cursor: pointer;
}
button.quiet {
  color: var(--link);
  background: none;
}
