@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no scrollbar gutter and no outline around a focused field. */
* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #000;
  }
}
