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

/* react-native-web ignores `thumbColor` on a switch that is on, and paints the thumb teal. */
[role='switch'] [style*='rgb(0, 150, 136)'] {
  background-color: #fff !important;
}

/* A native header truncates a long title before the back button. The web header does not. */
[aria-level='1'] {
  max-width: calc(100vw - 112px);
}
