/* The colours are those of app/src/theme/palettes.ts. */
:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --surface: #ffffff;
  --on-surface: #1c1917;
  --outline: #8a827c;
  --primary: #b94a00;
  --on-primary: #ffffff;
  --success: #047857;
  --success-container: #ecfdf5;
  --error: #be123c;
  --error-container: #fff1f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141210;
    --surface: #1f1c1a;
    --on-surface: #fafaf9;
    --primary: #fb9a3c;
    --on-primary: #1c1917;
    --success: #34d399;
    --success-container: #173027;
    --error: #fda4af;
    --error-container: #421c22;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 8px 16px 32px;
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

header strong {
  font-size: 1.25rem;
}

h1,
h2,
p,
ul {
  margin: 8px 0;
}

h2 {
  font-size: 1.2rem;
}

h3 {
  margin: 20px 0 0;
  font-size: 1rem;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 6px;
}

a {
  display: inline-block;
  padding: 10px 0;
  color: var(--primary);
  font-weight: 600;
}

section {
  margin-top: 12px;
  padding: 10px 18px;
  border-radius: 20px;
  background: var(--surface);
}

label {
  display: block;
  margin: 12px 0;
}

input,
textarea,
button {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border-radius: 14px;
  font: inherit;
}

input,
textarea {
  margin-top: 4px;
  border: 1px solid var(--outline);
  background: none;
  color: inherit;
}

button {
  margin-bottom: 8px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button.destructive {
  background: var(--error);
}

button:active,
button:disabled {
  opacity: 0.6;
}

[role='alert'] p {
  padding: 12px 14px;
  border-radius: 14px;
}

.error {
  background: var(--error-container);
  color: var(--error);
}

#success {
  background: var(--success-container);
  color: var(--success);
}
