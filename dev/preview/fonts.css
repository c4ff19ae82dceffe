@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
