@font-face {
  font-family: PretendardStd-Regular;
  src: url(/fonts/PretendardStd-Regular.otf);
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url(/fonts/PretendardStd-Medium.otf);
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url(/fonts/PretendardStd-SemiBold.otf);
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url(/fonts/PretendardStd-Bold.otf);
}

body {
  margin: 0;
  background: #e3e6ee;
  color: #14161b;
  font:
    14px/1.4 PretendardStd-Regular,
    sans-serif;
}

/* react-native-web appends each modal to the body; the transform confines it to the phone. */
.phone-layer,
body > div:not([id]) {
  position: absolute;
  top: var(--phone-offset);
  left: var(--phone-offset);
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: clip;
  border-radius: calc(var(--phone-offset) * 1.5);
  transform: translateZ(0);
  pointer-events: none;
  user-select: none;
}

.activity,
.overlay-window,
.status-bar,
.system-prompt,
.screen-off,
body > div:not([id]) > * {
  pointer-events: auto;
}

.activity {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.activity :is(input, textarea) {
  outline: none;
}

.other-app {
  justify-content: flex-end;
  padding: 56px 20px;
  background: #0f1115;
  color: #f3f4f7;
}
.other-app .cover {
  flex: 0 1 320px;
  margin-block: auto;
  border-radius: 16px;
  background:
    radial-gradient(circle at 30% 70%, #ffb36b 58px, transparent 59px),
    linear-gradient(160deg, #5b2a86, #e4557b);
}
.other-app h2 {
  margin: 16px 0 0;
}

.overlay-window {
  position: absolute;
  display: flex;
  flex-direction: column;
  touch-action: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 0 22px;
  border: 0;
  background: none;
  color: inherit;
  font: 13px PretendardStd-SemiBold;
}

.navigation-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: #8888;
}

.system-prompt,
.screen-off {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: #000a;
}
.screen-off {
  background: #000;
}
.system-prompt > div {
  display: grid;
  gap: 4px;
  width: 240px;
  padding: 20px;
  border-radius: 28px;
  background: #fff;
  color: #14161b;
  text-align: center;
}
.system-prompt p {
  margin: 0 0 12px;
  font-size: 17px;
}
.system-prompt button {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #dbe4f5;
  font: inherit;
}

.system-layer {
  z-index: 2;
}

/* A browser reports no safe-area inset for the navigation bar. */
[data-testid='bottom-sheet']::after {
  content: '';
}
