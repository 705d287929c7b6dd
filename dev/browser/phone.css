/* Makes the page look and measure like a phone's screen. */

:root {
  --inset-top: 20px;
  --inset-side: 0px;
  --inset-bottom: 0px;
}

/* A tall phone. */
@media (min-height: 750px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* A tablet. */
@media (min-width: 600px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A phone in landscape, which hides its status bar. */
@media (max-height: 500px) {
  :root {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}

/* react-native-safe-area-context measures this element, whose env() values are 0 on a desktop. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The status bar's clock and the home indicator, inverted against whatever is beneath them. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: calc(var(--inset-top) * 0.8);
  height: var(--inset-top);
  overflow: hidden;
  color: white;
  font:
    600 min(16px, var(--inset-top) * 0.6) / var(--inset-top) 'Inter Variable',
    sans-serif;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: white;
}
