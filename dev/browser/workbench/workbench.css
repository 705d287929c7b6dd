:root {
  --border: light-dark(#d9d9de, #3a3a3e);
  color-scheme: light dark;
  background: light-dark(#dadae0, #0b0b0c);
  font:
    13px 'Inter Variable',
    sans-serif;
}

body {
  margin: 0;
}
#root {
  display: flex;
  height: 100vh;
}
main {
  display: flex;
  flex: 1;
  padding: 16px;
  overflow: auto;
}

iframe {
  flex: none;
  max-height: 100%;
  margin: auto;
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 1px var(--border),
    0 12px 40px rgb(0 0 0 / 18%);
}

aside {
  width: 310px;
  padding: 16px 20px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  background: light-dark(#ffffff, #1c1c1f);
}

header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 16px;
}
h1 {
  margin: 0;
  font-size: 17px;
}
a {
  color: light-dark(#2554e0, #8fabff);
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 20px 0 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}
label:not(.button) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

select,
input,
button,
.button {
  box-sizing: border-box;
  height: 30px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: light-dark(#f4f4f5, #2a2a2e);
  font: inherit;
}

select,
input {
  width: 160px;
}
button,
.button {
  flex: auto;
  line-height: 28px;
  text-align: center;
  cursor: pointer;
}

/* On a narrow window the app takes the first screenful and the controls follow it. */
@media (max-width: 700px) {
  #root {
    display: block;
  }
  main {
    height: 100vh;
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  aside {
    width: auto;
  }
}
