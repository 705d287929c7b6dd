.system-sheet {
  --control: light-dark(#ececef, #3a3a3e);
  --muted: light-dark(#52525b, #a9a9b2);
  --accent: #0a6fe0;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  max-height: 88%;
  margin: auto auto 0;
  padding: 0 0 var(--inset-bottom);
  border-radius: 16px 16px 0 0;
  outline: none;
  color-scheme: light dark;
  background: light-dark(#ffffff, #232326);
  color: light-dark(#09090b, #ffffff);
  font-size: 15px;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding: 16px;
  }
  h2 {
    font-size: 17px;
    font-weight: 600;
  }
  small,
  dt {
    color: var(--muted);
  }
  main {
    display: grid;
    gap: 12px;
    padding: 4px 16px;
    overflow-y: auto;
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 12px 16px;
  }

  footer > * {
    flex: auto;
    padding: 11px 12px;
    border-radius: 10px;
    background: var(--control);
    font-weight: 600;
    text-align: center;
    cursor: pointer;

    &.primary {
      background: var(--accent);
      color: white;
    }
    &:disabled {
      opacity: 0.4;
    }
  }

  dl > div,
  .permission {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 5px 0;
    overflow-wrap: anywhere;
  }
  dt {
    flex: none;
  }

  .samples {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
    align-items: start;
    gap: 10px;
    font-size: 11px;

    img,
    b {
      display: grid;
      place-items: center;
      width: 100%;
      aspect-ratio: 1;
      margin-bottom: 4px;
      border-radius: 8px;
      background: var(--control);
      object-fit: cover;
      color: var(--muted);
      font-size: 15px;
      text-transform: uppercase;
    }

    [aria-pressed='true'] > * {
      outline: 3px solid var(--accent);
    }
  }

  .pdf-pages {
    display: flex;
    align-items: center;
    gap: 12px;
    height: 224px;
    padding: 12px;
    overflow-x: auto;
    border-radius: 10px;
    background: var(--control);
    white-space: nowrap;

    canvas {
      height: 100%;
      box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
    }
  }
}
