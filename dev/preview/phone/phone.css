html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Matches a native TextInput, which has no focus outline and, if multiline, grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so whatever measures it is given a phone's values. */
[style*='safe-area-inset-top'] {
  padding-top: 36px !important;
  padding-bottom: 16px !important;
}

/* React Navigation asks for the desktop's own font. */
[style*='system-ui'] {
  font-family: Roboto, sans-serif !important;
}

.system-prompt {
  width: 280px;
  margin: auto;
  padding: 24px 16px 16px;
  border-radius: 26px;
  background: #f1f3f4;
  color: #1f1f1f;
  font:
    500 17px/1.35 Roboto,
    sans-serif;
  text-align: center;
}

.system-prompt::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-prompt form {
  display: grid;
  gap: 4px;
  margin-top: 20px;
}

.system-prompt button {
  height: 48px;
  border-radius: 10px;
  background: #d3e3fd;
  font-size: 15px;
}
