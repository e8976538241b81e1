/* The fonts that the native projects bundle, and the phone-sized frame. */
@font-face {
  font-family: Pretendard-Regular;
  src: url('/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: NotoSansSC-Regular;
  src: url('/fonts/NotoSansSC-Regular.ttf');
}

html {
  display: grid;
  height: 100%;
  place-items: center;
  overflow: hidden;
  background: gray;
  color-scheme: light dark;
}

/* The transform makes the body the containing block of modals, which keeps them inside the frame. */
body {
  width: 100vw;
  height: 100dvh;
  overflow: clip;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    height: min(844px, 100dvh);
    border-radius: 24px;
  }
}
