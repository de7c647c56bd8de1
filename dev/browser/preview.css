/* Makes the browser render the app as a phone does. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

html {
  background: light-dark(#dfe3e8, #050607);
  color-scheme: light dark;
}

body {
  max-width: 430px;
  margin: 0 auto;
  box-shadow: 0 0 0 1px light-dark(#c5cbd3, #2b3038);
  /* Confines react-native-web's modals, which are `position: fixed`, to the column. */
  contain: layout paint;
  word-break: keep-all;
}

input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

.live-region {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.system-dialog {
  box-sizing: border-box;
  width: 340px;
  padding: 24px 20px 12px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #24272c);
  color: light-dark(#16181c, #f2f3f5);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 18px;
}

.system-dialog p {
  margin: 4px 0 16px;
  color: light-dark(#565d68, #b4bac4);
}

.system-dialog blockquote {
  margin: 0 0 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: light-dark(#f0f2f5, #16181c);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: light-dark(#0a5fd0, #8ab8ff);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
