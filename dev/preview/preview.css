@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #dfe7ea;
}

#phone {
  display: flex;
  flex-direction: column;
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  overflow: clip;
}

/* A phone marks the focused field with its caret and keyboard, not with an outline. */
#phone input,
#phone textarea {
  outline: none;
}

/* A browser scrolls a view with `overflow: hidden` to reveal a focused control. A phone does not. */
#phone [role='dialog'] > div {
  overflow: clip !important;
}

.system-banner {
  position: fixed;
  inset: 8px 0 auto;
  display: grid;
  gap: 2px;
  width: min(100% - 16px, 400px);
  margin: 0 auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #f2f2f7;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color: #111;
  font:
    14px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: left;
  user-select: text;
}
