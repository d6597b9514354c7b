/* The values are the app's design tokens (src/common/constants). */
:root {
  --background-top: #161c30;
  --background-bottom: #26345c;
  --surface: #283252;
  --border: rgb(255 255 255 / 8%);
  --border-strong: rgb(255 255 255 / 20%);
  --text: #fff;
  --text-secondary: #b4bfda;
  --accent: #3ccbff;
  --on-accent: #0b1526;
  --normal: #4ade9b;
  --caution: #ffc940;
  --danger: #ff7a7a;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 32px 16px 64px;
  background: linear-gradient(var(--background-top), var(--background-bottom));
  color: var(--text);
  font:
    0.9375rem/1.5 'Roboto Variable',
    'Noto Sans Arabic Variable',
    sans-serif;
}

main {
  width: 100%;
  max-width: 400px;
  text-wrap: balance;
  text-align: center;
}

svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin-block: 16px 4px;
  font-size: 1.625rem;
  line-height: 1.4;
}

p,
label {
  color: var(--text-secondary);
}

.logo {
  display: block;
  margin-inline: auto;
}

form {
  margin-top: 28px;
  text-align: start;
}

label {
  display: block;
  margin-block: 16px 6px;
  font-size: 0.875rem;
}

input,
button {
  min-height: 48px;
  border-radius: 12px;
  font: inherit;
  font-size: 1rem;
}

input {
  width: 100%;
  padding-inline: 14px;
  border: 1px solid var(--border-strong);
  background: var(--surface);
  color: inherit;
}

input:focus {
  outline: 1px solid var(--accent);
  border-color: var(--accent);
}

input[readonly] {
  border-color: var(--border);
  background: none;
  color: var(--text-secondary);
  text-overflow: ellipsis;
}

[dir='rtl'] input {
  text-align: right;
}

input[aria-invalid] {
  outline-color: var(--danger);
  border-color: var(--danger);
}

button {
  border: 0;
  cursor: pointer;
}

button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

button:active,
button:disabled {
  opacity: 0.65;
}

.password-field {
  position: relative;
}

#password {
  padding-inline-end: 48px;
  /* A visible Latin password keeps its order on the Arabic page. */
  unicode-bidi: plaintext;
}

#visibility {
  position: absolute;
  inset-block: 0;
  inset-inline-end: 0;
  display: grid;
  place-items: center;
  width: 48px;
  padding: 0;
  background: none;
  color: var(--text-secondary);
}

#visibility svg {
  width: 20px;
}

#visibility[aria-pressed='false'] .slash {
  display: none;
}

#hint {
  margin-top: 6px;
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
}

#save {
  width: 100%;
  margin-top: 24px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 500;
}

.outcome {
  margin-top: 28px;
  padding: 28px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.outcome svg {
  display: block;
  width: 48px;
  margin-inline: auto;
}

.outcome h1 {
  font-size: 1.375rem;
}

.saved svg {
  color: var(--normal);
}

.invalidLink svg {
  color: var(--caution);
}

.failure svg {
  color: var(--danger);
}
