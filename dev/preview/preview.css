html {
  color-scheme: light dark;
  background: #94a3b8;
}

/* The transform keeps sheets and toasts inside the phone-sized column. */
body {
  max-width: 430px;
  margin: auto;
  transform: scale(1);
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* Inter stands in for the phone's system font. */
* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The browser's select stands in for the platform's picker, which has this size or more. */
select {
  min-height: 48px;
  font-size: 16px;
}
