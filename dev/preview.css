@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

/* react-native-web's system font stack names Segoe UI. Inter under that name resembles iOS. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: 'Segoe UI', sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}
[data-testid^='drag-handle'] {
  touch-action: none;
}

.time-picker {
  align-self: center;
  border: 0;
  border-radius: 8px;
  padding: 6px 10px;
  font: inherit;
  font-size: 17px;
}
.time-picker.wheel {
  margin: 44px 0;
  padding: 10px 24px;
  font-size: 32px;
}
.time-picker::-webkit-calendar-picker-indicator {
  display: none;
}

/* Stands in for iOS's Menlo, which derives from DejaVu Sans Mono. */
@font-face {
  font-family: Menlo;
  src: local('Menlo Regular'), local('DejaVu Sans Mono'), local('Consolas');
}
