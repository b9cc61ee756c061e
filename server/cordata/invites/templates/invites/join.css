:root {
  --header: #1b4d3a;
  --primary: #1b4d3a;
  --on-primary: #ffffff;
  --background: #f6f2e8;
  --surface: #fffdf8;
  --text: #1b211d;
  --secondary-text: #40473f;
  --outline: #74796e;
  --divider: #ddd7c7;
  --title-font: 'Roboto Slab', Rockwell, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #153427;
    --primary: #9ad8b2;
    --on-primary: #06281a;
    --background: #101512;
    --surface: #1b221d;
    --text: #eeebe1;
    --secondary-text: #c6ccc0;
    --outline: #8b9388;
    --divider: #323b34;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--secondary-text);
  font:
    1.0625rem/1.5 Roboto,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  padding: 2rem 1rem 4.5rem;
  background: var(--header);
  color: #f6f2e8;
  font: 700 1.75rem var(--title-font);
}

main {
  box-sizing: border-box;
  width: min(28rem, 100% - 2rem);
  margin: -2.75rem auto 2rem;
  padding: 1.75rem 1.5rem 0.75rem;
  border: 1px solid var(--divider);
  border-radius: 1rem;
  background: var(--surface);
  text-align: center;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0;
  color: var(--text);
  font: 600 1.25rem/1.3 var(--title-font);
}

#group-name {
  margin: 0.5rem 0;
  color: var(--primary);
  font: 700 1.875rem/1.2 var(--title-font);
}

.button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 0.75rem;
  padding: 0.8rem 1rem;
  border: 1px solid var(--outline);
  border-radius: 1.75rem;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.75;
}

#copy-status {
  margin: 0.5rem 0 0;
  color: var(--primary);
  font-weight: 600;
}

.note {
  padding-top: 1rem;
  border-top: 1px solid var(--divider);
  font-size: 0.9375rem;
}
