/* The app's look, from LOOK.md. This page is served before the app can be. */
:root {
  color-scheme: light dark;
  --primary: #7c3aed;
  --accent: #5b21b6;
  --tint: #f3e8ff;
  --page: #fbfaff;
  --card: #ffffff;
  --hairline: #eadcfb;
  --text: #1f1633;
  --good: #15733a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --accent: #c4b5fd;
    --tint: #2a1d4d;
    --page: #0f0d1a;
    --card: #1a1726;
    --hairline: #2d2640;
    --text: #e8e0f0;
    --good: #4ade80;
  }
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    500 17px/1.45 ui-rounded,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 14px;
  max-width: 620px;
  margin: auto;
  padding: 18px;
  counter-reset: step;
}
header,
section {
  padding: 22px;
  border-radius: 28px;
}
header {
  background: var(--primary);
  color: #ffffff;
}
section {
  border: 1px solid var(--hairline);
  background: var(--card);
}
h1,
h2 {
  margin: 0;
  font-weight: 900;
  line-height: 1.2;
}
h2::before {
  counter-increment: step;
  content: counter(step) ". ";
  color: var(--accent);
}
p {
  margin: 12px 0 0;
}
.button {
  display: block;
  margin: 14px 0;
  padding: 17px;
  border-radius: 20px;
  background: var(--primary);
  color: #ffffff;
  font-weight: 900;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
details {
  border-bottom: 1px solid var(--hairline);
}
summary {
  padding: 12px 0;
  color: var(--accent);
  font-weight: 800;
  cursor: pointer;
}
ol {
  margin: 0;
  padding-left: 24px;
}
li {
  margin-bottom: 10px;
}
.notice {
  padding: 12px 14px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--accent);
}
.good {
  color: var(--good);
  font-weight: 800;
}
figure {
  margin: 14px 0 0;
  text-align: center;
}
figcaption {
  font-weight: 800;
}
code {
  display: block;
  width: 24ch;
  margin: 4px auto 0;
}
