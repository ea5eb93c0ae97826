@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('fonts/PlusJakartaSans-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('fonts/PlusJakartaSans-Bold.ttf');
  font-weight: 700;
  font-display: swap;
}

:root {
  --brand: #007b8e;
  --primary: #007b8e;
  --on-primary: #fff;
  --primary-container: #e8f6f8;
  --on-primary-container: #006574;
  --background: #f5f7fa;
  --surface: #fff;
  --text: #14303a;
  --text-secondary: #566b73;
  --border: #e2e8f0;
  --error: #c62828;
  --error-container: #fdecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #061e23;
    --primary: #3cc6db;
    --on-primary: #04262c;
    --primary-container: #14363d;
    --on-primary-container: #7adcea;
    --background: #0f161a;
    --surface: #1f2b32;
    --text: #eef4f6;
    --text-secondary: #a0b2b9;
    --border: #33424a;
    --error: #ff8a80;
    --error-container: #431c1c;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.6 'Plus Jakarta Sans', system-ui, sans-serif;
  overflow-wrap: break-word;
}

header {
  padding: 24px 0 72px;
  border-bottom-right-radius: 96px;
  background: var(--brand);
}

.brand,
main,
footer {
  width: min(100% - 32px, 720px);
  margin: 0 auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: #fff;
  font-size: 1.375rem;
  font-weight: 700;
}

main {
  margin-top: -48px;
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
}

footer {
  padding: 24px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  font-weight: 700;
}

h1 {
  margin: 0 0 4px;
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  margin: 28px 0 4px;
  font-size: 1.125rem;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li {
  margin-bottom: 8px;
}

a {
  color: var(--primary);
}

.secondary {
  color: var(--text-secondary);
}

.notice,
.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.error {
  background: var(--error-container);
  color: var(--error);
}

label {
  display: block;
  margin: 16px 0 4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  margin-bottom: 16px;
  border: 1px solid var(--text-secondary);
  background: var(--background);
  color: inherit;
}

button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

button.tonal {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

button.destructive {
  background: var(--error);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
