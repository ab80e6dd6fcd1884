@font-face {
  font-family: 'Bitter-SemiBold';
  src: url('../../assets/fonts/Bitter-SemiBold.ttf');
}
@font-face {
  font-family: 'Hind-Bold';
  src: url('../../assets/fonts/Hind-Bold.ttf');
}
@font-face {
  font-family: 'Hind-Regular';
  src: url('../../assets/fonts/Hind-Regular.ttf');
}
@font-face {
  font-family: 'Hind-SemiBold';
  src: url('../../assets/fonts/Hind-SemiBold.ttf');
}
@font-face {
  font-family: 'HindSiliguri-Bold';
  src: url('../../assets/fonts/HindSiliguri-Bold.ttf');
}
@font-face {
  font-family: 'HindSiliguri-Regular';
  src: url('../../assets/fonts/HindSiliguri-Regular.ttf');
}
@font-face {
  font-family: 'HindSiliguri-SemiBold';
  src: url('../../assets/fonts/HindSiliguri-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialCommunityIcons';
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

/* The transform makes the phone-sized body the containing block of sheets. */
html {
  height: 100%;
  background: #dce3ee;
}
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}
#root {
  display: flex;
  height: 100%;
}
input,
textarea {
  outline: none;
}
