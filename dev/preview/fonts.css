/* Each face claims every weight, so that the browser never synthesizes a bolder one. */
@font-face {
  font-family: 'Inter-Regular';
  font-weight: 100 900;
  src: url('../../apps/mobile/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  font-weight: 100 900;
  src: url('../../apps/mobile/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  font-weight: 100 900;
  src: url('../../apps/mobile/src/assets/fonts/Inter-Bold.ttf');
}
