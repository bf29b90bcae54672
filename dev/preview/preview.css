/* React Native resolves textAlign left and right against the layout direction; CSS does not. */
[dir='rtl'] .text-left {
  text-align: right;
}
[dir='rtl'] .text-right {
  text-align: left;
}
[dir='rtl'] [dir='ltr'] .text-left {
  text-align: left;
}
[dir='rtl'] [dir='ltr'] .text-right {
  text-align: right;
}

/* A phone draws neither a focus ring on a text field nor a scroll bar that takes up width. */
input,
textarea {
  outline: none;
}
textarea {
  /* A multiline field grows with its text, as on a phone. */
  field-sizing: content;
}
* {
  scrollbar-width: none;
}
